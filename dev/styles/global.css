html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--textPrimary);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

.launch-message {
  margin: auto;
  padding: 24px;
  color: var(--textSecondary);
  font: 15px/21px Inter-Regular;
  white-space: pre-line;
}

/* The rules below remove what a phone does not draw. */

* {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea,
select {
  outline: none;
}

input,
textarea {
  min-width: 0;
  caret-color: var(--accent);
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

select {
  min-height: 44px;
  border: 0;
  background-color: transparent;
  color: var(--textPrimary);
  font: 17px/22px Inter-Regular;
  cursor: pointer;
  appearance: none;
}

option {
  background: var(--surface);
  color: var(--textPrimary);
}

/*
 * An iframe has no safe-area insets. This gives the element that measures them
 * the heights of the phone frame's status bar and home indicator.
 */
.framed [style*='safe-area-inset-top'] {
  padding-top: 48px !important;
  padding-bottom: 24px !important;
}

/*
 * The stack navigator hides a covered screen with `display: none`. FlashList
 * then measures a height of zero and renders every row. On a phone a covered
 * screen keeps its layout, as an unfocused tab already does here.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * The browser's header reserves room for one button beside its title. A native
 * header measures its buttons and truncates the title before them.
 */
[style*='max-width']:has(> h1) {
  max-width: calc(100vw - 168px) !important;
}
