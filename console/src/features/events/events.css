.event-form {
  max-width: 820px;
}

.wide-and-narrow {
  display: grid;
  gap: var(--l) var(--m);
  @media (width >= 640px) {
    grid-template-columns: repeat(3, 1fr);
    > :first-child {
      grid-column: span 2;
    }
  }
}

.copy-date {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: var(--m) 12px;
  > .button {
    margin-top: var(--xs);
  }
  @media (width >= 1100px) {
    grid-template-columns: 180px 110px 1fr 160px auto;
  }
}

.impact {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--s);
  padding: 0;
  li {
    display: grid;
    padding: 12px var(--m);
    border-radius: var(--radius);
    background: var(--fill);
  }
  strong {
    font-size: var(--size-title);
    line-height: 1.3;
  }
}

.one-line {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
