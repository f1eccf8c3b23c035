import { Appearance, TextInput } from 'react-native';

// Makes the browser's text fields behave as a phone's: no focus ring, and a height that follows the text.
const PHONE_STYLES = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
`;

export function prepareBrowser() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_STYLES }));
  // The bottom sheet calls this on blur, and react-native-web has it only under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  // react-native-web lacks this too. CSS color-scheme is its equivalent, and leaves prefers-color-scheme alone.
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };
}
