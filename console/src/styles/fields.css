.form {
  display: flex;
  flex-direction: column;
  gap: var(--l);
  padding-top: var(--s);
}

.control {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 11px var(--m);
  border: 1px solid var(--input-border);
  border-radius: var(--radius);
  outline: 0;
  background: var(--surface);
  font-size: var(--size-large);
  &:focus-within {
    border-color: var(--accent);
    box-shadow: 0 0 0 1px var(--accent);
  }
}
textarea.control {
  min-height: 112px;
  resize: vertical;
}

/* The chevron is two small gradients, so that it takes the theme's colour. */
select.control,
select.filter {
  padding-right: var(--xxl);
  appearance: none;
  cursor: pointer;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--text-secondary) 50%),
    linear-gradient(135deg, var(--text-secondary) 50%, transparent 50%);
  background-position:
    right 23px center,
    right 18px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
}
select.filter {
  min-height: var(--target);
  padding-left: var(--m);
  border: 0;
  border-radius: var(--radius-pill);
  background-color: var(--fill);
}

.field {
  position: relative;
  min-width: 0;
  > label {
    position: absolute;
    top: -9px;
    left: 12px;
    padding-inline: 6px;
    border-radius: var(--xs);
    background: var(--surface);
    color: var(--text-secondary);
    font-size: var(--size-caption);
    line-height: 18px;
  }
  > p {
    padding: var(--xs) 0 0 18px;
    color: var(--text-secondary);
    font-size: var(--size-caption);
  }
  &:focus-within > label {
    color: var(--accent);
  }
  &.invalid > :is(label, p) {
    color: var(--error);
  }
  &.invalid .control {
    border-color: var(--error);
  }
}

.tags {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding-block: 10px;
}
.tags input,
.search-box input {
  flex: 1;
  width: 80px;
  min-width: 80px;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
}

.tag {
  display: inline-flex;
  align-items: center;
  padding-left: 12px;
  border: 1px solid var(--blush-border);
  border-radius: var(--radius);
  background: var(--blush);
  font-size: var(--size-body);
  button {
    display: grid;
    flex: none;
    place-items: center;
    width: 28px;
    height: 28px;
    border-radius: 50%;
    color: var(--accent);
  }
}

.search-box {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  gap: var(--s);
  min-width: 240px;
  height: var(--target);
  max-height: var(--target);
  padding-inline: var(--m);
  border-radius: var(--radius-pill);
  background: var(--fill);
  svg {
    color: var(--text-secondary);
    font-size: 18px;
  }
  &:focus-within {
    box-shadow: 0 0 0 2px var(--accent);
  }
}
