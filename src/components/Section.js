import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** A titled group. `accessory` sits at the end of the title line. */
export function Section({ title, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="secondary" weight="semibold" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  title: { flex: 1 },
});
