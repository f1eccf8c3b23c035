import { useState } from 'react';
import { FlatList, ScrollView, Text as NativeText, useWindowDimensions, View } from 'react-native';
import { emojisByCategory } from 'rn-emoji-keyboard';

import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../../../theme';

const PANEL_PADDING = 6;

const CATEGORIES = [
  { title: 'smileys_emotion', name: 'Smileys', emoji: '🙂' },
  { title: 'people_body', name: 'People', emoji: '👍' },
  { title: 'animals_nature', name: 'Nature', emoji: '🌿' },
  { title: 'food_drink', name: 'Food and drink', emoji: '🍎' },
  { title: 'activities', name: 'Activities', emoji: '🎉' },
  { title: 'travel_places', name: 'Travel', emoji: '🚲' },
  { title: 'objects', name: 'Objects', emoji: '💡' },
  { title: 'symbols', name: 'Symbols', emoji: '✅' },
  { title: 'flags', name: 'Flags', emoji: '🏁' },
];

function listEmojis(category) {
  return emojisByCategory.find(({ title }) => title === category.title).data;
}

function EmojiButton({ item, fontSize, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={item.name} feedback="highlight" style={[styles.button, style]} {...props}>
      <NativeText allowFontScaling={false} style={[styles.emoji, { fontSize }]}>
        {item.emoji}
      </NativeText>
    </Touchable>
  );
}

/** The library supplies only the data: its own keyboard has 28-point targets without labels. */
export function EmojiPanel({ onChoose }) {
  const styles = useStyles();
  const [category, setCategory] = useState(CATEGORIES[0]);
  const gridWidth = useWindowDimensions().width - 2 * PANEL_PADDING;
  const columnCount = Math.floor(gridWidth / MIN_TARGET_SIZE);
  const cellStyle = { width: gridWidth / columnCount };

  return (
    <View style={styles.panel}>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
        {CATEGORIES.map((item) => (
          <EmojiButton
            key={item.title}
            item={item}
            fontSize={18}
            role="tab"
            aria-selected={item === category}
            onPress={() => setCategory(item)}
            style={item === category && styles.selected}
          />
        ))}
      </ScrollView>
      <FlatList
        key={`${category.title}:${columnCount}`}
        data={listEmojis(category)}
        keyExtractor={({ name }) => name}
        numColumns={columnCount}
        initialNumToRender={5}
        windowSize={5}
        renderItem={({ item }) => (
          <EmojiButton item={item} fontSize={26} onPress={() => onChoose(item.emoji)} style={cellStyle} />
        )}
        style={styles.grid}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: 4,
    marginTop: 8,
    paddingTop: 4,
    paddingHorizontal: PANEL_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  grid: { flexGrow: 0, height: 4.5 * MIN_TARGET_SIZE },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.primaryContainer },
  emoji: { color: colors.text },
}));
