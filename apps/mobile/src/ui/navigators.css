.pages {
  position: relative;
  flex: 1;
}

.page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}

/* Out of reach of the eye and the keyboard, while the browser keeps its styles and its layout. */
.page[aria-hidden='true'] {
  z-index: -1;
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .page[aria-hidden='true'] {
    visibility: hidden;
  }
}
