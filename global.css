@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  background-color: theme('colors.page');
  color-scheme: dark;
}

html :focus-visible {
  outline: 2px solid theme('colors.text');
  outline-offset: 2px;
}

html :is(input, textarea):focus-visible {
  outline-color: theme('colors.accent');
  outline-offset: -1px;
}

/* A multiline input grows with its text, as it does on phones. */
textarea {
  field-sizing: content;
}

/* Browsers align Latin text left inside a right-to-left page; phones follow the layout. */
html[dir='rtl'] [dir='auto']:not([class*='text-center'], [class*='r-textAlign']) {
  text-align: right;
}

/* Korean wraps between words. By default a browser breaks after any syllable. */
html[lang='ko'] {
  word-break: keep-all;
}
