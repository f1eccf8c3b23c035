import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, FOCUSED_INPUT_MARGIN, MAX_COMPACT_FONT_SCALE, SCREEN_PADDING } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The frame of a screen: below the status bar, `header`, the connection banner and the content. */
export function Screen({ header, hasConnectionBanner = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {hasConnectionBanner && <ConnectionBanner />}
      {children}
    </View>
  );
}

/** Scrolling content that keeps the focused field above the keyboard, and its end above the home indicator. */
export function ScreenScrollView({ contentStyle, ...props }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SCREEN_PADDING },
        contentStyle,
      ]}
      {...props}
    />
  );
}

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton label="Back" icon={ChevronLeft} size={26} onPress={() => navigation.goBack()} />;
}

/** The large title of a tab. */
export function TabHeader({ title, action }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

/** The header of a pushed screen. `leading` replaces the back button. */
export function StackHeader({ title, leading = <BackButton />, action }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.stackHeader]}>
      {leading}
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_PADDING },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingRight: SCREEN_PADDING },
  tabHeader: { gap: 8, paddingLeft: SCREEN_PADDING },
  stackHeader: { paddingLeft: 4 },
  title: { flex: 1 },
}));
