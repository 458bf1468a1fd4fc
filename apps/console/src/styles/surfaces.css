.card {
  padding: 18px;
  border: 1px solid var(--line);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: 0 2px 8px var(--shadow);
}
.card.narrow {
  max-width: 420px;
}
.badge {
  flex: none;
  padding: 4px 10px;
  border-radius: var(--radius-pill);
  background: var(--fill);
  color: var(--ink);
  font-size: 12px;
  font-weight: 800;
}
.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: var(--fill);
  color: var(--ink);
  font-weight: 600;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--ink);
  font-weight: 800;
}
.avatar.large {
  width: 54px;
  height: 54px;
}
.person {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
}

/* In each row, the link or the plain block takes up the spare width. */
.rows > li {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 0;
}
.rows.dense > li {
  gap: 4px;
  padding: 2px 0;
}
.rows > li + li,
.rows:not(:first-child, h2 + *) {
  border-top: 1px solid var(--line);
}
.rows > li > * {
  flex: none;
}
.rows > li > :is(a, div:not([class])) {
  flex: 1;
  color: var(--text);
}
.rows .server-button {
  max-width: 45%;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 10px 20px;
}
.facts dt,
th {
  color: var(--quiet);
  font-size: 13px;
  font-weight: 400;
}
.facts dd {
  font-weight: 700;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 14px;
}
th,
td {
  padding: 11px 16px 11px 0;
  text-align: left;
}
td {
  border-top: 1px solid var(--line);
}
:is(th, td):is(:first-child, :nth-child(3), :last-child) {
  white-space: nowrap;
}
td:nth-child(2) {
  min-width: 8em;
}

blockquote {
  padding: 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-group);
  background: var(--inset);
  font-size: 16px;
  line-height: 1.65;
  white-space: pre-wrap;
}
mark {
  padding: 2px 0;
  border-bottom: 2px solid var(--ink);
  background: var(--fill);
  color: var(--ink);
  font-weight: 700;
}
.reasons {
  padding-left: 20px;
  font-size: 14px;
  list-style: disc;
}

.file {
  display: grid;
  place-content: center;
  place-items: center;
  gap: 8px;
  min-height: 160px;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius-group);
  background: var(--inset);
}
.file img {
  max-width: 100%;
  max-height: 36vh;
  cursor: zoom-in;
}

dialog .file img {
  max-height: 70vh;
}

.blank {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 420px;
  margin: auto;
  padding: 56px 16px;
  text-align: center;
}
.placeholder {
  display: grid;
  gap: 10px;
  animation: appear 0.3s 0.2s backwards;
}
.placeholder span {
  height: 56px;
  border-radius: var(--radius-group);
  background: var(--line);
  opacity: 0.5;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}

dialog {
  width: min(500px, 100% - 32px);
  margin: 12vh auto auto;
  max-height: 84vh;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: var(--radius-sheet);
  background: var(--card);
  color: inherit;
}
dialog.wide {
  width: min(900px, 100% - 32px);
  margin-top: 6vh;
  max-height: 90vh;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog h2 {
  padding-right: 40px;
}
dialog > .button {
  position: absolute;
  top: 14px;
  right: 14px;
}
