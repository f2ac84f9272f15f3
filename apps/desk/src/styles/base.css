/* The colours of LOOK.md, and how bare elements look. */
:root {
  --board: #eee9dc;
  --sheet: #fffefa;
  --ink: #1c1b19;
  --faded: #5c574c;
  --rule: #d6cfbd;
  --edge: #847d6c;
  --binding: #1b2a6b;
  --on-binding: #fffefa;
  --on-binding-faded: #c3caee;
  --carbon: #2238a8;
  --on-carbon: #fff;
  --red: #b3261e;
  --amber: #855000;
  --green: #17663a;
  --carbon-wash: #e6e9fa;
  --red-wash: #fbe7e3;
  --amber-wash: #fbefd0;
  --green-wash: #e0f1e4;
  --mono: ui-monospace, 'SF Mono', Consolas, monospace;
}
@media (prefers-color-scheme: dark) {
  :root {
    --board: #121317;
    --sheet: #1f2128;
    --ink: #f1eee6;
    --faded: #adaba4;
    --rule: #393c46;
    --edge: #82858f;
    --binding: #1a2247;
    --on-binding: #f1eee6;
    --carbon: #a9b8ff;
    --on-carbon: #10163a;
    --red: #ff9c8f;
    --amber: #f2bd62;
    --green: #7fd6a0;
    --carbon-wash: #262d52;
    --red-wash: #432523;
    --amber-wash: #3a2f18;
    --green-wash: #1b3527;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--board);
  color: var(--ink);
  accent-color: var(--carbon);
  font:
    0.9375rem/1.45 system-ui,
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

.carbon {
  color: var(--carbon);
  --wash: var(--carbon-wash);
}
.red {
  color: var(--red);
  --wash: var(--red-wash);
}
.amber {
  color: var(--amber);
  --wash: var(--amber-wash);
}
.green {
  color: var(--green);
  --wash: var(--green-wash);
}
.faded {
  color: var(--faded);
  --wash: var(--board);
}
.right {
  text-align: right;
  white-space: nowrap;
}
.figure {
  white-space: nowrap;
}
.number {
  font: 0.875rem var(--mono);
  white-space: nowrap;
  text-decoration: none;
}
.written {
  white-space: pre-wrap;
}
.one-line {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.grows {
  flex: 1;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(12rem, 100%), 1fr));
  gap: 12px 16px;
}
.scrolls {
  overflow-x: auto;
}
.unseen {
  position: absolute;
  clip-path: inset(50%);
}

/* A link that makes its whole card or row clickable. */
.covers::after {
  content: '';
  position: absolute;
  inset: 0;
}
