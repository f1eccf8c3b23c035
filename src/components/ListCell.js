import { View } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds, not enough layouts';

/**
 * FlashList's cell. FlashList throws when a cell's layout event arrives after the list has shrunk past its
 * index (https://github.com/Shopify/flash-list/issues/2291). That event is obsolete, so it is ignored.
 */
export function ListCell({ ref, style, onLayout, children }) {
  function handleLayout(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (error.message !== STALE_INDEX_MESSAGE) throw error;
    }
  }

  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}
