import { Text as NativeText } from 'react-native';

import { createThemedStyles } from '../theme';
import { Text } from './Text';

/** Marks `range`, which is `[start, end)` in `text`, or null for no match. */
export function HighlightedText({ text, range, ...props }) {
  const styles = useStyles();
  if (!range) return <Text {...props}>{text}</Text>;
  const [start, end] = range;
  return (
    <Text {...props}>
      {text.slice(0, start)}
      <NativeText testID="search-match" style={styles.match}>
        {text.slice(start, end)}
      </NativeText>
      {text.slice(end)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.primary, backgroundColor: colors.primaryContainer },
}));
