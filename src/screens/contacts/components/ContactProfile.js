import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge, TagBadge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MIN_TARGET_SIZE } from '../../../theme';
import { useLeadTags } from '../../leads/hooks/useLeadTags';
import { TagsSheet } from '../../triage/components/TagsSheet';
import { getDisplayName } from '../contactText';
import { useTagsSheet } from '../hooks/useTagsSheet';

const LONG_NAME_LENGTH = 24;

function ContactTags({ lead }) {
  const isOnline = useIsOnline();
  const tags = useLeadTags(lead);
  const { conversation, isOpen, openSheet, closeSheet } = useTagsSheet(lead.conversationId);
  const badges = tags.map((tag) => <TagBadge key={tag.id} tag={tag} />);

  return (
    <>
      {isOnline ? (
        <Touchable
          label={tags.length > 0 ? `Tags: ${tags.map(({ name }) => name).join(', ')}` : 'Add tag'}
          onPress={openSheet}
          style={styles.tags}
        >
          {badges}
          <Badge label={tags.length > 0 ? 'Tag' : 'Add tag'} icon={Plus} />
        </Touchable>
      ) : (
        // A disabled button would dim the tags, which must stay readable.
        <View style={[styles.tags, styles.readOnlyTags]}>{badges}</View>
      )}
      {conversation && <TagsSheet isOpen={isOpen} conversations={[conversation]} onClose={closeSheet} />}
    </>
  );
}

export function ContactProfile({ contact }) {
  const displayName = getDisplayName(contact);
  const variant = displayName.length > LONG_NAME_LENGTH ? 'title' : 'largeTitle';
  return (
    <View style={styles.profile}>
      <Avatar name={contact.name} size={88} />
      <Text role="heading" variant={variant} align="center" style={styles.name}>
        {displayName}
      </Text>
      {contact.archived && <Badge label="Archived" tone="warning" icon={Archive} style={styles.archived} />}
      <ContactTags lead={contact.lead} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', marginBottom: -12 },
  name: { marginTop: 8 },
  archived: { marginTop: 6 },
  tags: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
  },
  readOnlyTags: { minHeight: 0, paddingVertical: 12 },
});
