.card {
  padding: var(--l);
  border: var(--line);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow);
}

.table-scroll {
  overflow-x: auto;
  table {
    width: 100%;
    min-width: 560px;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 12px;
    border-bottom: var(--line);
    text-align: left;
  }
  th {
    padding-block: var(--s);
    color: var(--text-secondary);
    font-size: var(--size-caption);
    font-weight: 600;
    white-space: nowrap;
  }
  td {
    min-width: 140px;
  }
  td.fit {
    width: 1%;
    min-width: 0;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  td a:not(.button) {
    color: inherit;
  }
  .card & tr:last-child td {
    border-bottom: 0;
  }
}

.linked tbody tr {
  position: relative;
  &:hover,
  &:focus-within {
    background: var(--panel);
  }
  td:first-child a::after {
    content: '';
    position: absolute;
    inset: 0;
  }
  td:not(:first-child) :is(a, button) {
    position: relative;
  }
}

.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px var(--l);
  div:has(> dt) {
    display: contents;
  }
  dt {
    color: var(--text-secondary);
  }
}

.names {
  display: flex;
  flex-wrap: wrap;
  gap: var(--xs);
  padding: 0;
  list-style: none;
  li {
    padding: 1px 10px;
    border-radius: var(--radius-small);
    background: var(--fill);
    font-size: var(--size-caption);
  }
}

.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: var(--radius-pill);
  font-size: var(--size-caption);
  font-weight: 700;
  white-space: nowrap;
}
.tone-neutral {
  background: var(--fill);
  color: var(--text-secondary);
}
.tone-accent {
  background: var(--blush);
  color: var(--accent);
}
.tone-success {
  background: var(--success-fill);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-fill);
  color: var(--warning);
}
.tone-error {
  background: var(--error-fill);
  color: var(--error);
}

.icon-tile,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  overflow: hidden;
  background: var(--blush);
  color: var(--accent-bright);
  &.large {
    font-size: 32px;
  }
}
.icon-tile {
  border-radius: 0.65em;
  font-size: 20px;
}
.avatar {
  border-radius: 50%;
  font-size: 17px;
  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}
.person {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  color: inherit;
  vertical-align: middle;
}

@media (width < 480px) {
  .card {
    padding: var(--m);
  }
  .facts {
    grid-template-columns: minmax(0, 1fr);
    div:has(> dt) {
      display: block;
    }
  }
}
