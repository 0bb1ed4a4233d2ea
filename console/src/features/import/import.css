/* The file input covers the zone unseen, so the browser handles clicks and drops. */
.drop-zone {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--m);
  padding: var(--xl) var(--m);
  border: 1.5px dashed var(--input-border);
  border-radius: var(--radius);
  &:hover,
  &:has(:focus-visible) {
    border-color: var(--accent);
    background: var(--blush);
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

textarea.pasted-cells {
  font-size: var(--size-body);
  white-space: pre;
}
