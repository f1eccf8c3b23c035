import { StyleSheet, View } from 'react-native';

/** The content behind a sheet or a dialog. VoiceOver and TalkBack skip it while `isCovered`. */
export function ModalBackground({ isCovered, children }) {
  return (
    <View
      // Otherwise Fabric flattens this view while it is not covered, and reparents the screens on each change.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
