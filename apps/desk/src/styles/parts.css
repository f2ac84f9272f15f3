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

dialog {
  width: min(34rem, 100vw - 24px);
  max-width: none;
  max-height: none;
  margin: auto;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
}
dialog::backdrop {
  background: rgb(10 14 34 / 0.55);
}
dialog > .docket {
  max-height: calc(100dvh - 32px);
  outline: 1px solid var(--rule);
  outline-offset: -1px;
}
dialog .stub::before,
dialog .stub::after {
  display: none;
}
dialog form {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
dialog.wide {
  width: min(66rem, 100vw - 24px);
}
dialog.wide .body > .pair {
  column-gap: 24px;
  grid-template-columns: repeat(auto-fit, minmax(min(19rem, 100%), 1fr));
}
dialog > .docket > img {
  min-height: 0;
  padding: 12px;
  object-fit: contain;
}
dialog.drawer {
  margin-right: 0;
}
dialog.drawer > .docket {
  height: 100dvh;
  max-height: none;
  border-radius: 0;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field > * {
  min-width: 0;
}
.field small:empty {
  display: none;
}
.field label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.check {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 2rem;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 4px;
}
.choices label {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 2.5rem;
  padding: 4px 8px;
  border: 1px solid var(--rule);
  border-radius: 6px;
  cursor: pointer;
}
.choices label:hover {
  border-color: var(--edge);
}
.choices label:has(:checked) {
  border-color: var(--carbon);
  background: var(--carbon-wash);
}
.choices.stacked {
  flex-flow: column;
  gap: 4px;
}
.choices.stacked label {
  flex: none;
  gap: 10px;
  padding-inline: 12px;
}
.choices small span {
  display: inline-block;
  margin-right: 4px;
}
.wide .choices.stacked {
  max-height: 17rem;
  overflow-y: auto;
}
.segments {
  display: flex;
}
.segments button {
  border-radius: 0;
  margin-left: -1px;
}
.segments button[aria-pressed='false'] {
  color: var(--ink);
  font-weight: 400;
}
.segments :first-child {
  border-radius: 6px 0 0 6px;
}
.segments :last-child {
  border-radius: 0 6px 6px 0;
}
.row-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  margin: -4px -8px;
}

.map {
  position: relative;
  flex: 1;
  min-height: 16rem;
  overflow: hidden;
  border: 1px solid var(--rule);
  border-radius: 4px;
  isolation: isolate;
}
.map > .maplibregl-map {
  position: absolute;
  inset: 0;
  font: inherit;
}
.map .maplibregl-ctrl button {
  min-height: 0;
  border-radius: 0;
}
.map .maplibregl-ctrl-scale {
  border-color: var(--faded);
  background: none;
  color: var(--faded);
}
.place-name {
  color: var(--faded);
  font-size: 0.8125rem;
  letter-spacing: 0.1em;
  pointer-events: none;
}
.pin {
  z-index: 1;
}
.pin:has(.person-mark) {
  z-index: 2;
}
.pin:hover,
.pin:has(.chosen) {
  z-index: 3;
}
.map .maplibregl-control-container > * {
  z-index: 4;
}
.job-mark {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
}
.job-mark::before {
  content: '';
  width: 15px;
  height: 15px;
  border: 2px solid var(--sheet);
  border-radius: 3px;
  background: currentColor;
  rotate: 45deg;
}
.job-mark.approximate::before {
  border-color: currentColor;
  background: var(--wash);
}
.person-mark {
  position: relative;
  display: block;
  width: 16px;
  height: 16px;
  border: 3px solid var(--sheet);
  border-radius: 50%;
  background: currentColor;
  outline: 2px solid;
}
.person-mark > span {
  position: absolute;
  bottom: 20px;
  left: 50%;
  padding: 1px 8px;
  border: 1.5px solid;
  border-radius: 4px;
  background: var(--sheet);
  font-size: 0.875rem;
  white-space: nowrap;
  translate: -50%;
}
.person-mark.chosen > span {
  background: var(--wash);
  outline: 2px solid;
}
