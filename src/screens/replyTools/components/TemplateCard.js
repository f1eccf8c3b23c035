import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { useDeleteTemplateMutation } from '../../../api/replyToolsApi';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, radius } from '../../../theme';
import { TemplateText } from './TemplateText';

const STATUS_BADGES = {
  pending: { label: 'Pending review', tone: 'warning', icon: Clock },
  approved: { label: 'Approved', tone: 'success', icon: CircleCheck },
  rejected: { label: 'Rejected', tone: 'error', icon: CircleX },
};

export function TemplateCard({ template, onEdit }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [deleteTemplate] = useDeleteTemplateMutation();
  const confirmDelete = useConfirmedDelete();

  function handleDelete() {
    confirmDelete({
      title: `Delete “${template.name}”?`,
      message: "Your team won't be able to send it. Messages already sent stay.",
      sendRequest: () => deleteTemplate(template.id),
    });
  }

  return (
    <Card testID="template" style={styles.card}>
      <View style={styles.header}>
        <Badge {...STATUS_BADGES[template.status]} />
        <Badge label={template.language} />
        <IconButton
          label={`Delete ${template.name}`}
          icon={Trash}
          size={18}
          color="textMuted"
          disabled={!isOnline}
          onPress={handleDelete}
          style={styles.delete}
        />
      </View>
      <Text role="heading" variant="headline">
        {template.name}
      </Text>
      <TemplateText bodyText={template.bodyText} variant="secondary" color="textSecondary" />
      {template.status === 'rejected' && (
        <>
          <Text variant="secondary" color="error" style={styles.reason}>
            {template.rejectionReason || 'The channel gave no reason.'}
          </Text>
          <Button
            label="Edit and resubmit"
            variant="secondary"
            size="small"
            disabled={!isOnline}
            onPress={() => onEdit(template)}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 6 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginBottom: 2 },
  delete: { marginLeft: 'auto', marginRight: -12, marginVertical: -12 },
  reason: {
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.errorContainer,
  },
}));
