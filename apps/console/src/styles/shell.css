.shell {
  display: grid;
  grid-template-columns: 216px 1fr;
  min-height: 100dvh;
}
.page {
  width: 100%;
  max-width: 1160px;
  padding: 20px 24px 80px;
  container-type: inline-size;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100dvh;
  padding: 18px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--card);
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar nav:last-child {
  margin-top: auto;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}
.sidebar .caption {
  padding: 12px 12px 4px;
  font-size: 12px;
  font-weight: 700;
}
.sidebar :is(.brand, .person) {
  padding: 0 6px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 17px;
}
.brand svg {
  width: 36px;
  height: 36px;
  padding: 7px;
  border-radius: var(--radius-control);
  background: var(--accent);
  color: var(--onAccent);
}
.section {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-row);
  background: none;
  color: var(--quiet);
  font-size: 14px;
  font-weight: 700;
  white-space: nowrap;
}
.section:hover {
  background: var(--inset);
  color: var(--text);
  text-decoration: none;
}
.section[aria-current] {
  background: var(--softAccent);
  color: var(--accent);
}
.count {
  flex: none;
  min-width: 22px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: var(--radius-pill);
  background: var(--danger);
  color: var(--onDanger);
  font-size: 12px;
  line-height: 22px;
  font-weight: 800;
  text-align: center;
}

.notice-bar {
  position: fixed;
  bottom: 20px;
  left: 50%;
  max-width: 560px;
  translate: -50%;
}
.notice-bar p {
  padding: 12px 18px;
  border-radius: var(--radius-row);
  background: var(--text);
  color: var(--ground);
  font-weight: 600;
}
.notice-bar a {
  margin-left: 8px;
  color: inherit;
  text-decoration: underline;
}

.welcome {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: linear-gradient(var(--welcome), var(--card));
}
.welcome .card {
  width: min(440px, 100%);
  padding: 28px;
  border-radius: var(--radius-welcome);
}

@media (width < 900px) {
  .shell {
    grid-template: auto 1fr / 1fr;
  }
  .sidebar {
    position: static;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--line);
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
  }
  .sidebar .caption {
    display: none;
  }
}
