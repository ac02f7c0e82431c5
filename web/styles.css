/* The colors repeat src/libs/theme, because they apply before any script has run. */
html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #ffffff;
  color: #2a2a2a;
  font-family: system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #1a1a1a;
    color: #f2f2f2;
  }
}

#root {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  background: inherit;
}

* {
  scrollbar-color: #8e8e93 transparent;
  scrollbar-width: thin;
}

/* 3:1 contrast in both schemes. Text fields draw their own focus border. */
:focus-visible:not(input, textarea, [role='dialog'], [tabindex='-1']) {
  outline: 2px solid #d46a00;
  outline-offset: -2px;
}

@media (hover: hover) {
  :is(button, a, [role='button'], [role='tab'], [role='radio']):hover:not(
      [aria-disabled='true']
    ) {
    filter: brightness(0.93);
  }
}
