.sheet,
.docket {
  border-radius: 4px;
  background: var(--sheet);
}
.docket {
  display: flex;
  flex-direction: column;
}

/* The stub ends in a tear line, with a notch at each end. */
.stub {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 20px;
  border-bottom: 1.5px dashed var(--rule);
}
.stub::before,
.stub::after {
  content: '';
  position: absolute;
  bottom: -7px;
  width: 6px;
  height: 12px;
  background: var(--board);
}
.stub::before {
  left: 0;
  border-radius: 0 6px 6px 0;
}
.stub::after {
  right: 0;
  border-radius: 6px 0 0 6px;
}
.stub > button:last-child {
  margin-right: -8px;
}
.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  overflow-y: auto;
}
.body > * {
  flex-shrink: 0;
}
.centred {
  align-items: center;
  text-align: center;
}
.docket footer:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--rule);
}
footer > .plain.red {
  margin-right: auto;
  margin-left: -8px;
}

.stamp {
  display: inline-block;
  flex: none;
  padding: 0 6px;
  border: 1.5px solid;
  border-radius: 4px;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}
.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  padding: 8px 12px;
  border-radius: 4px;
  background: var(--wash);
  font-size: 0.875rem;
  font-weight: 600;
  text-align: left;
}
.banner > span {
  flex: 1;
  min-width: 0;
}
.banner .banner {
  flex-basis: 100%;
  padding: 0;
}
footer > .banner {
  flex: 1 1 60%;
}
.banner button {
  position: relative;
  min-height: 2rem;
  padding: 2px 10px;
  border-color: currentColor;
  color: inherit;
}
.empty {
  padding: 24px 16px;
  color: var(--faded);
  text-align: center;
}
.failed {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 12px;
}
.qr {
  width: 13rem;
  aspect-ratio: 1;
  border: 1px solid var(--rule);
  border-radius: 4px;
  background: white;
}
.qr.empty {
  display: grid;
  place-items: center;
  border: 1.5px dashed var(--edge);
  background: none;
}
