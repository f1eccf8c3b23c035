import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatPhone } from '../../../utils/names';
import { StageButton } from '../../leads/components/StageButton';
import { StageSheet } from '../../leads/components/StageSheet';
import { listCustomFields } from '../contactValues';

/** A label and its value, on two lines when they do not fit on one. With `url`, a tap opens it. */
function DetailRow({ label, value, url }) {
  const openUrl = useOpenUrl();
  const valueColor = url ? 'primary' : 'text';
  const content = (
    <>
      <Text color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Text
        weight={value ? 'medium' : 'regular'}
        color={value ? valueColor : 'textMuted'}
        selectable={!url}
        style={styles.text}
      >
        {value || 'Not set'}
      </Text>
    </>
  );
  if (!url) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role="link"
      label={`${label}: ${value}`}
      feedback="highlight"
      onPress={() => openUrl(url)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

function StageRow({ lead }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[styles.row, styles.stageRow]}>
      <Text color="textSecondary">Lead stage</Text>
      <StageButton stage={lead.stage} labelPrefix="Stage" onPress={() => setIsSheetOpen(true)} />
      <StageSheet isOpen={isSheetOpen} lead={lead} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

export function PhoneRow({ phone }) {
  return <DetailRow label="Phone" value={formatPhone(phone)} url={`tel:${phone}`} />;
}

export function ContactDetails({ contact, onEdit }) {
  const isOnline = useIsOnline();
  const { phone, email } = contact;
  const customFields = listCustomFields(contact);
  return (
    <>
      <Section title="Details">
        <RowCard>
          <StageRow lead={contact.lead} />
          <PhoneRow phone={phone} />
          <DetailRow label="E-mail" value={email} url={email && buildEmailUrl(email)} />
        </RowCard>
      </Section>
      <Section title="Custom fields">
        <RowCard>
          {customFields.map(({ name, value }) => (
            <DetailRow key={name} label={name} value={value} />
          ))}
          {customFields.length === 0 && (
            <ListRow
              label="Add a goal, a birthday…"
              labelColor="primary"
              leading={<Icon icon={Plus} color="primary" />}
              disabled={!isOnline}
              onPress={onEdit}
            />
          )}
        </RowCard>
      </Section>
    </>
  );
}

// An address may contain "?" or "&", which would otherwise start the link's headers.
function buildEmailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  stageRow: { alignItems: 'center', paddingVertical: 4 },
  text: { maxWidth: '100%' },
});
