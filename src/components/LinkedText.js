import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { Text as NativeText } from 'react-native';

import { useOpenUrl } from '../hooks/useOpenUrl';
import { createThemedStyles } from '../theme';
import { Text } from './Text';

// Customers write this text, so no other scheme may open.
const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

function splitLinks(text) {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: SAFE_URL_PATTERN.test(url) ? url : null };
  });
}

/** Text whose web and e-mail addresses can be tapped. */
export function LinkedText({ text, onLongPress, ...props }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const parts = useMemo(() => splitLinks(text), [text]);

  return (
    <Text {...props}>
      {parts.map((part, index) =>
        part.url ? (
          <NativeText
            key={index}
            role="link"
            onPress={() => openUrl(part.url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { color: colors.onPrimaryContainer, textDecorationLine: 'underline' },
}));
