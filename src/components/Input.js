import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles, MAX_FONT_SCALE, typography, useTheme } from '../theme';
import { SheetContext } from './SheetContext';

/** A themed text input without a frame. In a sheet, it keeps the sheet above the keyboard. */
export function Input({ label, style, ...props }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const InputComponent = use(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <InputComponent
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontSize: typography.body.fontSize,
    fontFamily: typography.body.fontFamily,
    color: colors.text,
  },
}));
