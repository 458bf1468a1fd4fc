.queue {
  display: grid;
  grid-template-columns: clamp(270px, 22vw, 340px) 1fr;
}
.queue-list {
  position: sticky;
  top: 0;
  display: grid;
  grid-template-rows: auto 1fr auto;
  height: 100dvh;
  border-right: 1px solid var(--line);
}
.queue-list > header {
  padding: 20px 16px 10px;
}
.queue-list > nav {
  padding: 4px 16px 16px;
  overflow-y: auto;
  scroll-padding: 16px;
}
.queue-list > footer {
  gap: 6px 14px;
  padding: 12px 16px;
  border-top: 1px solid var(--line);
  font-size: 12px;
}
.queue-row {
  display: grid;
  gap: 4px;
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: var(--radius-row);
  background: var(--card);
  color: var(--text);
}
.queue-row:hover {
  border-color: var(--outline);
  text-decoration: none;
}
.queue-row[aria-current] {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}
.queue-item {
  height: 100dvh;
  padding: 20px 16px 80px;
  outline: none;
  overflow-y: auto;
  container-type: inline-size;
}
.queue-item > .blank {
  margin-top: 22vh;
}

.conversation {
  display: grid;
  gap: 12px;
}
.conversation li {
  display: grid;
  justify-items: start;
  gap: 3px;
}
.conversation li.authors {
  justify-items: end;
}
.conversation li.notice {
  justify-items: center;
}
.conversation .caption {
  font-size: 12px;
}
.bubble {
  display: grid;
  gap: 6px;
  max-width: 85%;
  padding: 9px 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--fill, var(--card));
}
.bubble p:empty {
  display: none;
}
[aria-current] > .bubble {
  border: 2px solid var(--ink);
}

@media (width < 900px) {
  .queue {
    grid-template: auto 1fr / 1fr;
  }
  .queue-list {
    position: static;
    height: auto;
    max-height: 50dvh;
    border-right: 0;
  }
  .queue-item {
    height: auto;
  }
}
