* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--board);
  color: var(--ink);
  accent-color: var(--carbon);
  font:
    0.9375rem/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    'PingFang SC',
    'Microsoft YaHei',
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
h3,
h4 {
  font-size: 1rem;
}
b {
  font-weight: 600;
}
small {
  color: var(--faded);
  font-size: 0.8125rem;
}
a {
  color: var(--carbon);
}
code {
  font: 0.8125rem var(--mono);
  overflow-wrap: anywhere;
  user-select: all;
}
:focus-visible {
  outline: 2px solid var(--carbon);
  outline-offset: 1px;
}
.body:focus-visible {
  outline-offset: -2px;
}
.lucide {
  width: 1.125rem;
  height: 1.125rem;
  flex: none;
}

button,
input:not([type='radio'], [type='checkbox']),
select,
textarea {
  min-height: 2.5rem;
  padding: 6px 12px;
  border: 1px solid var(--edge);
  border-radius: 6px;
  background: var(--sheet);
  color: var(--ink);
  font: inherit;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--faded);
  opacity: 0.85;
}
input[aria-invalid='true'],
textarea[aria-invalid='true'] {
  border-color: var(--red) !important;
  outline-color: var(--red);
}
button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  color: var(--carbon);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
button:enabled:hover,
button[aria-pressed='true'] {
  background: var(--carbon-wash);
}
button:enabled:active {
  translate: 0 1px;
}
button:disabled {
  cursor: default;
  color: var(--faded);
}
button[aria-busy='true'] {
  cursor: progress;
  opacity: 0.7;
}
button.plain {
  padding-inline: 8px;
  border-color: transparent;
  background: none;
}
button.primary,
button.primary:enabled:hover {
  padding-inline: 18px;
  border-color: transparent;
  background: var(--fill, var(--carbon));
  color: var(--on-carbon);
}
button.primary:hover {
  filter: brightness(1.12);
}
button.danger {
  --fill: var(--red);
}
@media (pointer: coarse) {
  button,
  input,
  select,
  .choices label,
  a.held {
    min-height: 2.75rem !important;
  }
}

table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 16px;
  text-align: left;
}
thead th {
  padding-block: 10px;
  color: var(--faded);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
tbody tr {
  position: relative;
  border-top: 1px solid var(--rule);
}
tbody tr:has(.covers):hover {
  background: var(--carbon-wash);
}
tfoot {
  border-top: 1.5px solid var(--ink);
  font-weight: 700;
}
