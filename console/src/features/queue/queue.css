.flag {
  margin-right: var(--xs);
  vertical-align: -1px;
}
.overdue {
  color: var(--warning);
  font-weight: 700;
}

/* The actions stay in view beside long evidence. */
.case-aside {
  @media (width >= 1100px) {
    position: sticky;
    top: var(--m);
  }
}

.standing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--m) var(--l);
  padding: var(--m) var(--l);
  border-radius: var(--radius-card);
  background: var(--panel);
  dl {
    display: flex;
    flex: 1 1 240px;
    flex-wrap: wrap;
    gap: var(--s) var(--l);
  }
  dd {
    font-size: var(--size-large);
    font-weight: 700;
  }
}

.statement {
  font-size: var(--size-large);
}

.exhibit {
  display: grid;
  gap: 12px;
  padding: var(--m);
  border: var(--line);
  border-radius: var(--radius);
  background: var(--panel);
}
.copied-profile {
  display: flex;
  align-items: center;
  gap: var(--l);
  img {
    width: 128px;
    height: 128px;
    border-radius: var(--radius);
  }
}

.excerpt {
  display: grid;
  gap: var(--xs);
  padding: 0;
  list-style: none;
  .system-line {
    padding-inline: 12px;
  }
  .line {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: var(--s);
    padding: var(--s) 12px;
    border-radius: var(--radius-small);
  }
  .target strong {
    color: var(--accent);
  }
  [aria-current] {
    background: var(--blush);
    box-shadow: inset 0 0 0 1px var(--accent);
  }
  mark {
    padding-inline: var(--s);
    border-radius: var(--radius-pill);
    background: var(--accent);
    color: var(--on-accent);
    font-size: var(--size-caption);
    font-weight: 700;
  }
}

.form.decision {
  padding-top: 0;
  textarea {
    font-size: var(--size-body);
  }
  [type='submit'] {
    flex: 1;
  }
}
.action-choice {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--s);
  outline: 0;
  label {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: var(--target);
    padding-inline: 10px;
    border: var(--line);
    border-radius: var(--radius-small);
    font-weight: 600;
    cursor: pointer;
    &:hover {
      background: var(--fill);
    }
    &:has(:checked) {
      border-color: var(--accent);
      background: var(--blush);
      color: var(--accent);
    }
  }
  input {
    margin: 0;
  }
  kbd {
    margin-left: auto;
    color: var(--text-secondary);
    visibility: hidden;
  }
  &:focus-within kbd {
    visibility: visible;
  }
}

.timeline {
  padding: 0 0 0 var(--xs);
  list-style: none;
  li {
    position: relative;
    padding: 0 0 var(--m) var(--m);
    border-left: 2px solid var(--hairline);
  }
  li:last-child {
    padding-bottom: 0;
    border-color: transparent;
  }
  li::before {
    content: '';
    position: absolute;
    top: 6px;
    left: -6px;
    width: 10px;
    height: 10px;
    border-radius: 50%;
    background: var(--dot, var(--input-border));
    box-shadow: 0 0 0 6px var(--surface);
  }
  [data-action='warn'] {
    --dot: var(--warning);
  }
  [data-action='suspend'],
  [data-action='ban'] {
    --dot: var(--error);
  }
  [data-action='lift'] {
    --dot: var(--success);
  }
}
