.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--s);
  padding: 72px var(--m);
  text-align: center;
  .card & {
    padding-block: var(--l);
  }
  strong {
    margin-top: var(--s);
    font-size: var(--size-large);
  }
  p {
    max-width: 36em;
    text-wrap: balance;
  }
  .button {
    margin-top: var(--s);
  }
  > .spinner {
    color: var(--accent-bright);
    font-size: 28px;
  }
}

.spinner {
  width: 1.1em;
  height: 1.1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}
[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 200ms 150ms;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px var(--m);
  border-radius: var(--radius);
  > svg {
    margin-top: 2px;
    font-size: 18px;
  }
}

dialog {
  width: 520px;
  padding: var(--xl);
  border: 0;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: var(--shadow-raised);
  color: inherit;
  white-space: normal;
  &::backdrop {
    background: var(--scrim);
  }
}

.toast-region {
  position: fixed;
  inset: auto var(--m) var(--l);
  display: flex;
  justify-content: center;
  pointer-events: none;
}
.toast {
  display: flex;
  align-items: center;
  gap: var(--s);
  padding: 12px 20px;
  border-radius: var(--radius);
  background: var(--text);
  box-shadow: var(--shadow-raised);
  color: var(--page);
  font-weight: 600;
  &.error {
    background: var(--error);
  }
  svg {
    font-size: 20px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog,
  .toast {
    animation: rise 160ms ease-out;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@keyframes rise {
  from {
    translate: 0 var(--s);
  }
}
