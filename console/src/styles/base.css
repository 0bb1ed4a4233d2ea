* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: var(--size-body) / 1.6 var(--font);
  overflow-wrap: anywhere;
  word-break: auto-phrase;
}
h1,
h2,
p,
dl,
dd,
ul,
ol,
figure {
  margin: 0;
}
h1 {
  font-size: var(--size-title);
  line-height: 1.35;
}
h2 {
  font-size: var(--size-heading);
}
a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
input {
  accent-color: var(--accent);
}
svg {
  flex: none;
}
::placeholder {
  color: var(--text-secondary);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
kbd {
  padding: 0 6px;
  border: 1px solid;
  border-radius: 6px;
  font: var(--size-caption) / 1.5 var(--font);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--m);
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--s);
}
.row.spread {
  justify-content: space-between;
}
.row.end {
  justify-content: flex-end;
}
.row.centred {
  justify-content: center;
}

/* Equal columns that wrap. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: var(--l) var(--m);
}

/* A main column with a narrower one beside it. */
.split {
  display: grid;
  gap: var(--l);
  align-items: start;
  grid-template-columns: minmax(0, 1fr);
  @media (width >= 1100px) {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}

.muted {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: var(--size-caption);
  font-weight: 400;
}
.multiline {
  white-space: pre-wrap;
}
