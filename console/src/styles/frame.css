.frame {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.3;
  img {
    width: 40px;
    height: 40px;
  }
  strong {
    font-size: var(--size-heading);
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--m);
  height: 100vh;
  padding: var(--l) var(--m) var(--m);
  overflow-y: auto;
  border-right: var(--line);
  background: var(--panel);
  .brand {
    padding-inline: var(--s);
  }
  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 12px;
  }
  footer {
    display: grid;
    gap: var(--s);
  }
}

.nav-section {
  .caption {
    padding: var(--xs) 12px;
  }
  a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 38px;
    padding-inline: 12px;
    border-radius: var(--radius-small);
    color: var(--text);
    font-weight: 500;
    text-decoration: none;
    white-space: nowrap;
  }
  a:hover {
    background: var(--fill);
  }
  a.active {
    background: var(--blush);
    color: var(--accent);
    font-weight: 700;
  }
  svg {
    font-size: 20px;
  }
  .badge {
    margin-left: auto;
    padding-inline: var(--s);
  }
}

.signed-in {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--s);
  padding-left: var(--s);
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--l);
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding: var(--xl) var(--xxl) 80px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--m);
}
.page-title {
  display: grid;
  flex: 1 1 220px;
  gap: var(--xs);
  padding-top: 2px;
}

@media (width < 800px) {
  .frame {
    display: block;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    height: auto;
    padding: var(--m) var(--s) var(--s);
    border-right: 0;
    border-bottom: var(--line);
    nav {
      flex: 1 0 100%;
      flex-direction: row;
      order: 1;
      gap: 0;
      overflow-x: auto;
    }
    footer {
      display: flex;
    }
    .brand div,
    .caption {
      display: none;
    }
  }
  .nav-section,
  .signed-in {
    display: flex;
    padding: 0;
  }
  .nav-section a {
    gap: 6px;
    min-height: var(--target);
  }
  .page {
    padding: var(--l) var(--m) 80px;
  }
}
