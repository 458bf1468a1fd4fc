* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
:root {
  color-scheme: light dark;
}
body {
  background: var(--ground);
  color: var(--text);
  font: 15px/1.45 var(--font);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 26px;
  line-height: 32px;
  font-weight: 800;
}
h2 {
  font-size: 18px;
  line-height: 24px;
  font-weight: 800;
}
h2.heading {
  font-size: 24px;
  line-height: 30px;
}
ul,
ol,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}
a {
  color: var(--accent);
  font-weight: 700;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.quiet,
.caption {
  color: var(--quiet);
  font-weight: 400;
}
.caption {
  font-size: 13px;
}
.failure {
  color: var(--danger);
  font-size: 14px;
  font-weight: 600;
}
/* Text as a user typed it. */
.typed {
  white-space: pre-wrap;
}
.clipped {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stack {
  display: grid;
  align-content: start;
  gap: 14px;
}
.stack.tight {
  gap: 8px;
}
.stack:empty {
  margin-top: -14px;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.spread > :last-child:not(:only-child) {
  flex: none;
}
.columns {
  display: grid;
  align-items: start;
  gap: 14px;
}
@container (width > 680px) {
  .columns {
    grid-template-columns: 1fr clamp(290px, 34%, 360px);
  }
}
