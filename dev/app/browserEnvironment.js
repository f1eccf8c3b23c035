import { AccessibilityInfo, Appearance, TextInput } from 'react-native';

// Makes the browser's text fields behave as a phone's: no focus ring, and a height that follows the text.
const PHONE_STYLES = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
  /* A covered screen keeps its layout. Otherwise FlashList measures its rows as 0 high and loads every page. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
`;

// A browser scrolls even a clipping view to reveal a focused field, which displaces a sheet. A phone never does.
function undoClippedScroll({ target }) {
  if (target.scrollTop > 0 && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

// The bottom sheet's browser build looks up each text input as a scroll view, warns, and then uses the input.
function suppressSheetInputWarning() {
  const { warn } = console;
  console.warn = (...values) => {
    if (values[0] !== 'could not find scrollable ref!') warn(...values);
  };
}

export function prepareBrowser() {
  suppressSheetInputWarning();
  document.addEventListener('scroll', undoClippedScroll, { capture: true });
  // react-native-web cannot move a screen reader's focus.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }));
  // The bottom sheet calls this on blur, and react-native-web has it only under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  // react-native-web lacks this too. CSS color-scheme is its equivalent, and leaves prefers-color-scheme alone.
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
}
