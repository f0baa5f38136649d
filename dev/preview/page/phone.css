html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

/* Korean breaks between words, as the app's Text has it do on both phones. */
body {
  word-break: keep-all;
}

/* On a phone, a word that is longer than its line breaks, and never widens its box. */
:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
}

/* Icons name their font in a style attribute, which outranks this. */
body :is(div, span, h1, button, input, textarea, select):not(#app) {
  font-family: Roboto, 'Noto Sans KR', sans-serif;
  scrollbar-width: none;
}

/* The rest makes a browser's controls behave like a phone's. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

body select:not(#app) {
  appearance: none;
  min-height: 48px;
  border: 0;
  outline: none;
  background: none;
  color: #00152e;
  font-size: 15px;
  font-weight: 600;
}

input[type='date'] {
  padding: 14px 18px;
  border: 0;
  border-radius: 26px;
  background: #e9e7ea;
  font-size: 18px;
}
