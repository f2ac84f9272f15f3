/*
 * React Native's defaults. `:where` lets every style of the app's own win over them. They leave out
 * `position: relative`, which would make each element a layer to paint and to hit-test.
 */

:where(.box, .words) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.one-line, .few-lines) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

:where(.target) {
  touch-action: manipulation;
}

.target:enabled {
  cursor: pointer;
}

.target:enabled:active {
  opacity: var(--pressed);
}
