import { useNavigation } from '@react-navigation/native';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge, TagBadge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServerTime } from '../../../hooks/useServerTime';
import { PRESSED_OPACITY, SCREEN_PADDING } from '../../../theme';
import { getContactTitle } from '../../../utils/names';
import { useLeadTags } from '../hooks/useLeadTags';
import { getSourceLabel } from '../sources';
import { formatTimeInStage } from '../stages';
import { StageButton } from './StageButton';

const AVATAR_SIZE = 44;
const SKELETON_NAME_WIDTHS = ['55%', '40%', '65%', '45%', '50%'];

function StageLine({ lead, onPress }) {
  const [firstTag, ...otherTags] = useLeadTags(lead);
  const timeInStage = useServerTime((now) => formatTimeInStage(lead.stageChangedAt, now));
  return (
    <View style={styles.stageLine}>
      <StageButton stage={lead.stage} labelPrefix={`Stage of ${getContactTitle(lead)}`} onPress={onPress} />
      {firstTag && <TagBadge tag={firstTag} style={styles.tag} />}
      {otherTags.length > 0 && <Badge label={`+${otherTags.length}`} />}
      <Text variant="caption" color="textMuted" style={styles.time}>
        {timeInStage}
      </Text>
    </View>
  );
}

export const LeadCard = memo(function LeadCard({ lead, onOpenStageMenu }) {
  const navigation = useNavigation();
  const { contactId, conversationId } = lead;
  const title = getContactTitle(lead);
  const source = getSourceLabel(lead.source);
  const openContact = () => navigation.navigate('Contact', { contactId });

  // The whole card is pressable but not accessible, which would hide its three buttons from a screen reader.
  return (
    <Pressable
      testID="lead-card"
      accessible={false}
      tabIndex={-1}
      onPress={openContact}
      style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
    >
      <Card style={styles.card}>
        <View style={styles.line}>
          <Touchable label={`${title}, ${source}`} onPress={openContact} style={[styles.line, styles.fill]}>
            <Avatar name={lead.contactName} size={AVATAR_SIZE} />
            <View style={styles.fill}>
              <Text variant="headline" numberOfLines={1} align="left">
                {title}
              </Text>
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {source}
              </Text>
            </View>
          </Touchable>
          <IconButton
            label={`Conversation with ${title}`}
            icon={MessageSquareMore}
            variant="muted"
            color="primary"
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
        </View>
        <StageLine lead={lead} onPress={() => onOpenStageMenu(lead)} />
      </Card>
    </Pressable>
  );
});

export function LeadCardSkeletons() {
  return (
    <SkeletonGroup label="Loading leads" style={styles.skeletons}>
      {SKELETON_NAME_WIDTHS.map((width) => (
        <Card key={width} style={[styles.frame, styles.card]}>
          <View style={styles.line}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
            <View style={[styles.fill, styles.skeletonLines]}>
              <Skeleton width={width} />
              <Skeleton width="30%" height={12} />
            </View>
          </View>
          <Skeleton width={80} height={32} style={styles.skeletonChip} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SCREEN_PADDING, marginBottom: 12 },
  pressed: { opacity: PRESSED_OPACITY },
  card: { gap: 4, paddingTop: 14, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  stageLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  tag: { maxWidth: '40%' },
  time: { marginLeft: 'auto' },
  skeletons: { flex: 1, overflow: 'hidden' },
  skeletonLines: { gap: 8 },
  skeletonChip: { marginVertical: 6 },
});
