import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { HighlightedText } from '../../../components/HighlightedText';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, SCREEN_PADDING } from '../../../theme';
import { STAGES } from '../../leads/stages';
import { buildRowLines } from '../contactText';

export const ROW_AVATAR_SIZE = 44;

export const ContactRow = memo(function ContactRow({ contact, searchQuery }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [title, subtitle] = buildRowLines(contact, searchQuery);
  const stage = STAGES[contact.stage];
  return (
    <Touchable
      testID="contact-row"
      label={`${title.text}, ${subtitle.text}, ${stage.label}`}
      feedback="highlight"
      onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
      style={styles.row}
    >
      <Avatar name={contact.name} size={ROW_AVATAR_SIZE} />
      <View style={styles.body}>
        <HighlightedText {...title} variant="headline" numberOfLines={1} align="left" />
        <View style={styles.details}>
          <HighlightedText {...subtitle} variant="secondary" color="textSecondary" numberOfLines={1} />
          <Badge label={stage.label} tone={stage.tone} />
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: SCREEN_PADDING },
  body: {
    flex: 1,
    gap: 2,
    paddingVertical: 12,
    paddingRight: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
}));
