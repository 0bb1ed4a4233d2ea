a.work-tile {
  display: grid;
  gap: var(--s);
  align-content: start;
  color: var(--text);
  text-decoration: none;
  &:hover {
    border-color: var(--accent-bright);
  }
  strong {
    color: var(--text-secondary);
    font-size: 2.5rem;
    line-height: 1.2;
  }
  &.waiting strong {
    color: var(--accent);
  }
}

.chart-totals {
  display: flex;
  flex-wrap: wrap;
  gap: var(--s) var(--xxl);
  div {
    padding-left: 12px;
    border-left: 4px solid;
  }
  dd {
    font-size: var(--size-title);
    font-weight: 700;
    line-height: 1.1;
  }
}
