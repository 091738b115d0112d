@config './tailwind.config.js';

@tailwind base;
@tailwind components;
@tailwind utilities;

/* The white ring keeps the keyboard's focus visible on the blue bars too. */
:focus-visible:not(input, textarea, select, [tabindex='-1']:not(button)) {
  outline: 2px solid theme('colors.accent');
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px theme('colors.white');
}

/* A screen or dialog takes the focus only to set where Tab goes on from. */
div[tabindex='-1']:focus-visible {
  outline: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* Safari on an iPhone zooms the page when a field with smaller text takes the focus. */
@supports (-webkit-touch-callout: none) {
  input,
  textarea {
    font-size: 16px !important;
  }
}
