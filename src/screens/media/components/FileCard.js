import FileIcon from 'lucide-react-native/icons/file';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius } from '../../../theme';
import { describeFile, getExtension } from '../fileLabels';

const SPREADSHEET = { icon: FileSpreadsheet, tone: 'success' };
const TEXT_DOCUMENT = { icon: FileText, tone: 'primary' };
const OTHER_FILE = { icon: FileIcon, tone: 'primary' };
const APPEARANCES = {
  PDF: { icon: FileText, tone: 'error' },
  XLS: SPREADSHEET,
  XLSX: SPREADSHEET,
  CSV: SPREADSHEET,
  DOC: TEXT_DOCUMENT,
  DOCX: TEXT_DOCUMENT,
  TXT: TEXT_DOCUMENT,
};

/** The FileCard props that describe `file` by its name, type and size. */
export function getFileCardProps(file) {
  const appearance = APPEARANCES[getExtension(file.fileName)] ?? OTHER_FILE;
  return { ...appearance, title: file.fileName, detail: describeFile(file) };
}

/** An icon and two lines. With `onPress` it is a button, named by `label`. */
export function FileCard({ icon, tone, title, detail, isBusy, trailing, label, onPress, style, ...props }) {
  const styles = useStyles();
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={38} />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary">
          {detail}
        </Text>
      </View>
      {isBusy ? <Spinner /> : trailing}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.card, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radius.tile + 2,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 1 },
}));
