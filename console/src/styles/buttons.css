.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--s);
  min-height: var(--target);
  padding-inline: 20px;
  border-radius: var(--radius);
  font-weight: 700;
  white-space: nowrap;
  transition:
    filter 120ms,
    scale 120ms;
  svg {
    font-size: 18px;
  }
  &:hover {
    filter: brightness(0.96);
    text-decoration: none;
  }
  &:active {
    scale: 0.98;
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }
  &.secondary {
    background: var(--blush);
    color: var(--accent);
  }
  &.plain {
    background: var(--fill);
    color: var(--text);
  }
  &.danger {
    border: 1px solid;
    background: var(--surface);
    color: var(--error);
  }
  &.square {
    width: var(--target);
    padding: 0;
    border: var(--line);
    border-radius: 14px;
    background: var(--surface);
    color: var(--accent);
  }
  &.small {
    min-height: 34px;
    padding-inline: 14px;
    border-radius: var(--radius-small);
    font-size: var(--size-caption);
  }
}

.segments {
  display: inline-flex;
  padding: var(--xs);
  border-radius: var(--radius-pill);
  background: var(--fill);
  button {
    flex: 1 1 auto;
    min-height: 36px;
    padding-inline: var(--m);
    border-radius: inherit;
    color: var(--text-secondary);
    font-weight: 600;
    white-space: nowrap;
  }
  [aria-pressed='true'] {
    background: var(--surface);
    box-shadow: var(--shadow);
    color: var(--accent);
  }
}
