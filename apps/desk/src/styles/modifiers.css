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
