import TagIcon from 'lucide-react-native/icons/tag';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ManagedListScreen } from '../../components/ManagedListScreen';
import { TAG_TONES } from '../../theme';
import { TagForm } from './components/TagForm';
import { useTags } from './hooks/useTags';
import { filterTags } from './tagSearch';

export function TagsScreen() {
  const { query, items } = useTags();
  return (
    <ManagedListScreen
      title="Tags"
      noun="tag"
      description="Label conversations, then filter the inbox by tag. Customers never see them."
      icon={TagIcon}
      query={query}
      items={items}
      filterItems={filterTags}
      form={TagForm}
    >
      {(tags, editItem) => (
        <RowCard>
          {tags.map((tag) => (
            <ListRow
              key={tag.id}
              label={tag.name}
              icon={TagIcon}
              tone={TAG_TONES[tag.color]}
              hasChevron
              onPress={() => editItem(tag)}
            />
          ))}
        </RowCard>
      )}
    </ManagedListScreen>
  );
}
