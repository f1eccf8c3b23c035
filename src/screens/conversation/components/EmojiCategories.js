import Apple from 'lucide-react-native/icons/apple';
import Bike from 'lucide-react-native/icons/bike';
import Delete from 'lucide-react-native/icons/delete';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Search from 'lucide-react-native/icons/search';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { createThemedStyles, MIN_TARGET_SIZE } from '../../../theme';
import { listCategoryEmojis } from '../emojis';
import { useRecentEmojis } from '../hooks/useRecentEmojis';
import { EmojiButton } from './EmojiButton';

const SIDE_PADDING = 6;
const RECENT_ROW_COUNT = 2;

const CATEGORIES = [
  { title: 'smileys_emotion', name: 'Smileys', icon: Smile },
  { title: 'people_body', name: 'People', icon: Hand },
  { title: 'animals_nature', name: 'Nature', icon: Leaf },
  { title: 'food_drink', name: 'Food and drink', icon: Apple },
  { title: 'activities', name: 'Activities', icon: PartyPopper },
  { title: 'travel_places', name: 'Travel', icon: Bike },
  { title: 'objects', name: 'Objects', icon: Lightbulb },
  { title: 'symbols', name: 'Symbols', icon: Hash },
  { title: 'flags', name: 'Flags', icon: Flag },
];

function CategoryTabs({ selectedCategory, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} style={styles.tabs}>
      {CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        return (
          <IconButton
            key={category.title}
            label={category.name}
            icon={category.icon}
            size={20}
            color={isSelected ? 'primary' : 'textMuted'}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(category)}
            style={isSelected && styles.selected}
          />
        );
      })}
    </ScrollView>
  );
}

function GridHeading({ children }) {
  const styles = useStyles();
  return (
    <Text role="heading" variant="caption" weight="semibold" color="textMuted" style={styles.heading}>
      {children}
    </Text>
  );
}

/** The grid of one category. The recent emojis precede the first. */
export function EmojiCategories({ onChoose, onSearch, onBackspace }) {
  const styles = useStyles();
  const [category, setCategory] = useState(CATEGORIES[0]);
  const gridWidth = useWindowDimensions().width - 2 * SIDE_PADDING;
  const columnCount = Math.floor(gridWidth / MIN_TARGET_SIZE);
  const cellWidth = Math.floor(gridWidth / columnCount);
  const recentEmojis = useRecentEmojis().slice(0, RECENT_ROW_COUNT * columnCount);
  const renderEmoji = (item) => (
    <EmojiButton key={item.name} item={item} width={cellWidth} onChoose={onChoose} />
  );

  const header = (
    <>
      {category === CATEGORIES[0] && recentEmojis.length > 0 && (
        <>
          <GridHeading>Recent</GridHeading>
          <View testID="recent-emojis" style={styles.recent}>
            {recentEmojis.map(renderEmoji)}
          </View>
        </>
      )}
      <GridHeading>{category.name}</GridHeading>
    </>
  );

  return (
    <>
      <View style={styles.toolbar}>
        <IconButton label="Search emoji" icon={Search} size={20} onPress={onSearch} />
        <CategoryTabs selectedCategory={category} onSelect={setCategory} />
        <IconButton label="Backspace" icon={Delete} onPress={onBackspace} />
      </View>
      <FlatList
        key={`${category.title}:${columnCount}`}
        data={listCategoryEmojis(category.title)}
        keyExtractor={({ name }) => name}
        numColumns={columnCount}
        initialNumToRender={5}
        windowSize={5}
        renderItem={({ item }) => renderEmoji(item)}
        ListHeaderComponent={header}
        style={styles.grid}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', paddingHorizontal: SIDE_PADDING },
  tabs: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.primaryContainer },
  grid: { flexGrow: 0, height: 4.5 * MIN_TARGET_SIZE, marginHorizontal: SIDE_PADDING },
  heading: { paddingLeft: 8, paddingVertical: 2 },
  recent: { flexDirection: 'row', flexWrap: 'wrap' },
}));
