.drawer .stub h2 {
  font: 600 1rem var(--mono);
}
.drawer h4 {
  margin-top: 8px;
  padding-top: 16px;
  border-top: 1.5px dashed var(--rule);
}
.headline h3 {
  min-width: 0;
  font-size: 1.5rem;
}
.headline .stamp {
  padding: 2px 10px;
  border-width: 2px;
  font-size: 1rem;
  rotate: -4deg;
}
.drawer dl div,
.timeline li {
  display: grid;
  grid-template-columns: 8rem minmax(0, 1fr);
  padding: 3px 0;
}
.drawer dd {
  white-space: pre-wrap;
}
dt,
time {
  color: var(--faded);
}
.timeline {
  padding: 0;
  list-style: none;
}
.timeline li {
  padding: 0;
}
.timeline time {
  font-size: 0.875rem;
}
.timeline time + * {
  position: relative;
  padding: 0 0 12px 16px;
  border-left: 1.5px solid var(--rule);
}
.timeline li:last-child time + * {
  border-color: transparent;
}
.timeline time + ::before {
  content: '';
  position: absolute;
  top: 6px;
  left: -5px;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--carbon);
}
.bill :is(th, td) {
  padding: 6px 0;
}
.bill td {
  padding-left: 12px;
  font-weight: 400;
}
.bill tbody th {
  font-weight: 400;
  overflow-wrap: anywhere;
}
.bill tr:first-child {
  border-top: 0;
}
.bill .total {
  font-size: 1.25rem;
  font-weight: 700;
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.photo {
  width: 7rem;
  height: 7rem;
  padding: 0;
  overflow: hidden;
  border-color: var(--rule);
  border-radius: 4px;
  background: var(--board);
  white-space: normal;
}
.photo img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* Paper and carbon ink, in either theme. */
.signature {
  height: 7rem;
  padding: 4px 8px;
  border: 1px solid var(--rule);
  border-radius: 4px;
  background: #fffefa;
  color: #5c574c;
  font-size: 0.75rem;
  text-align: center;
}
.signature svg {
  display: block;
  height: 5.25rem;
  fill: none;
  stroke: #2238a8;
  stroke-width: 12;
  stroke-linecap: round;
  stroke-linejoin: round;
}
