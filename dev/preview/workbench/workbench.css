:root {
  color-scheme: light dark;
  --desk: light-dark(#ecebf0, #101012);
  --panel: light-dark(#ffffff, #1f1f22);
  --line: light-dark(#dddce2, #3a3a40);
  --quiet: light-dark(#666666, #a0a0a0);
  --accent: light-dark(#cc2b44, #ff8a9b);
  font:
    13px/1.4 system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

#workbench {
  display: grid;
  grid-template: 100vh / 1fr 296px;
  background: var(--desk);
}

a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

button,
input {
  padding: 4px 7px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--panel);
  font: inherit;
  font-size: 12px;
}

button,
summary {
  cursor: pointer;
}

button:hover {
  border-color: var(--accent);
}

header,
form,
li,
fieldset {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

form,
input,
details {
  flex: 1;
}

main {
  display: flex;
  align-items: center;
  justify-content: safe center;
  gap: 12px;
  padding: 12px;
  overflow-x: auto;
}

.phone {
  display: grid;
  grid-template: auto 1fr / 100%;
  flex: 0 1 402px;
  gap: 8px;
  min-width: 332px;
  height: 100%;
  max-height: 892px;
  header {
    padding: 0 12px;
  }
  iframe {
    width: 100%;
    height: 100%;
    border: 6px solid #2b2a30;
    border-radius: 28px;
  }
}

aside {
  display: flex;
  flex-direction: column;
  overflow-y: auto;
  border-left: 1px solid var(--line);
  background: var(--panel);
  > * {
    padding: 12px 14px;
    border-bottom: 1px solid var(--line);
  }
  section {
    display: flex;
    flex-direction: column;
    gap: 6px;
  }
  h1,
  time {
    font-size: 17px;
    font-weight: 700;
  }
  h2 {
    font-size: 13px;
  }
  p,
  span {
    color: var(--quiet);
    font-size: 12px;
  }
  ul {
    padding: 0;
    overflow-y: auto;
  }
  li {
    padding: 2px 0;
    font-size: 12px;
  }
}

fieldset {
  flex-wrap: wrap;
  padding: 0;
  border: 0;
  > button {
    flex: 1;
  }
  form {
    flex-basis: 100%;
  }
}

.mailbox {
  flex: 1;
  min-height: 180px;
  li {
    align-items: start;
    padding: 8px 0;
    border-top: 1px solid var(--line);
  }
  summary {
    display: grid;
    > * {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }
  details p {
    padding-top: 6px;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }
}

.copy {
  flex: none;
  font-family: ui-monospace, monospace;
  user-select: all;
  &[data-status='success'] {
    background: var(--accent);
    color: var(--panel);
  }
}
