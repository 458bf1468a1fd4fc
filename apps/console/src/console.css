* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  color-scheme: light dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
p,
dl,
dd,
figure {
  margin: 0;
}
h1 {
  font-size: 26px;
  font-weight: 800;
}
h2 {
  font-size: 18px;
  font-weight: 800;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 10px 20px;
  background: var(--card);
  border-bottom: 1px solid var(--line);
}
header nav {
  display: flex;
  flex-wrap: wrap;
  flex: 1;
  gap: 8px;
}
header a {
  padding: 11px 14px;
  border-radius: 999px;
  color: var(--quiet);
  font-weight: 700;
  text-decoration: none;
}
header a.active {
  background: var(--softAccent);
  color: var(--accent);
}
a {
  color: var(--accent);
}
main {
  max-width: 1240px;
  margin: auto;
  padding: 20px;
}
main.narrow {
  max-width: 460px;
  margin-top: 10vh;
}
.stack {
  display: grid;
  align-content: start;
  gap: 14px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 14px;
}
.queue {
  display: grid;
  grid-template-columns: 240px 1fr;
  align-items: start;
  gap: 14px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  align-items: start;
  gap: 14px;
}
.card {
  padding: 18px;
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 16px;
}
.quiet,
dt,
figcaption {
  color: var(--quiet);
}
dd {
  margin-bottom: 8px;
  font-weight: 700;
}
img {
  width: 100%;
  border: 1px solid var(--line);
  border-radius: 12px;
}
label {
  display: grid;
  gap: 4px;
  font-weight: 700;
}
label.tick {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
button,
select,
textarea,
input:not([type='checkbox']) {
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
button {
  font-weight: 800;
  cursor: pointer;
}
button:disabled {
  opacity: 0.6;
}
button.filled {
  background: var(--accent);
  border-color: var(--accent);
  color: var(--onAccent);
}
button.waiting {
  text-align: left;
}
button[aria-current='true'] {
  background: var(--softAccent);
  border-color: var(--accent);
}
button.danger,
[role='alert'] {
  color: var(--danger);
}
blockquote {
  margin: 0;
  padding: 12px;
  border-radius: 12px;
  background: var(--inset);
  border: 1px solid var(--line);
  white-space: pre-wrap;
}
blockquote.target {
  border-color: var(--danger);
}
mark {
  background: var(--danger);
  color: var(--onDanger);
  border-radius: 4px;
}

button[aria-current='true'] .quiet {
  color: var(--text);
}
