button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
:is(button, .queue-row, .section, .option):active {
  opacity: 0.75;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--card);
  font-weight: 800;
}
.button:hover {
  background: var(--inset);
}
.button.filled {
  border-color: transparent;
  background: var(--accent);
  color: var(--onAccent);
}
.button.destructive {
  border-color: transparent;
  background: var(--danger);
  color: var(--onDanger);
}
.button:is(.filled, .destructive):hover {
  filter: brightness(1.08);
}
.button.danger {
  color: var(--danger);
}
.button.plain {
  padding: 8px 12px;
  border-color: transparent;
  background: none;
  color: var(--accent);
}
.button.plain:hover {
  background: var(--softAccent);
}
.button[aria-disabled] {
  cursor: progress;
  opacity: 0.6;
}
.server-button {
  display: grid;
  align-content: start;
  gap: 4px;
}
.actions {
  display: flex;
  align-items: start;
  gap: 8px;
}
.actions > * {
  flex: 1;
}

kbd {
  display: inline-block;
  flex: none;
  min-width: 22px;
  padding: 0 6px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 6px;
  font: 700 11px/20px var(--font);
  text-align: center;
}

.chip {
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-pill);
  background: var(--card);
  font-size: 14px;
  font-weight: 700;
}
.chip:hover {
  border-color: var(--outline);
}
.chip[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--softAccent);
  color: var(--accent);
}

.field {
  display: grid;
  gap: 6px;
}
label.field,
.field > label,
legend {
  padding: 0;
  font-size: 14px;
  font-weight: 700;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  outline-offset: -1px;
  background: var(--card);
  font-size: 15px;
  font-weight: 400;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.with-icon-button {
  position: relative;
}
.with-icon-button input {
  padding-right: 48px;
}
.with-icon-button .button {
  position: absolute;
  inset: 0 0 0 auto;
}
.search {
  display: grid;
  grid-template-columns: minmax(0, 480px) max-content;
  align-items: end;
  gap: 8px;
}

.option {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 6px 12px;
  border: 1px solid var(--line);
  border-radius: var(--radius-control);
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
.option span {
  flex: 1;
}
.option input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
.option:hover {
  border-color: var(--outline);
}
.option:has(:checked) {
  border-color: var(--accent);
  background: var(--softAccent);
}
.options {
  display: grid;
  gap: 4px;
}
.options legend {
  margin-bottom: 6px;
}
