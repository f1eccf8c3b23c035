import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { SheetRow } from '../../../components/SheetRow';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, radius } from '../../../theme';
import { MAX_SIZE_BYTES } from '../attachments';
import { formatFileSize } from '../fileLabels';

const VIDEO_LIMIT = formatFileSize(MAX_SIZE_BYTES.video);
const SOURCES = {
  photoCamera: { label: 'Camera', description: 'Take a photo', icon: Camera },
  videoCamera: { label: 'Video', description: `Record a clip of up to ${VIDEO_LIMIT}`, icon: Video },
  library: { label: 'Library', description: `A photo, or a video up to ${VIDEO_LIMIT}`, icon: Images },
  documents: {
    label: 'Document',
    description: `Any file up to ${formatFileSize(MAX_SIZE_BYTES.document)}`,
    icon: FileText,
  },
};

function CameraDeniedNotice() {
  const styles = useStyles();
  const { media } = useServices();
  return (
    <View role="alert" aria-live="polite" style={styles.notice}>
      <Text variant="headline" color="warning">
        {"Foyer can't use the camera"}
      </Text>
      <Text variant="secondary">
        {"Allow camera access in your phone's settings, or choose from the library."}
      </Text>
      <Button
        label="Open settings"
        variant="secondary"
        size="small"
        onPress={media.openSettings}
        style={styles.action}
      />
    </View>
  );
}

export function AttachmentSources({ busySource, errorMessage, isCameraDenied, pickAttachment }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <>
      {isCameraDenied && <CameraDeniedNotice />}
      <InlineError message={errorMessage} style={styles.error} />
      {Object.entries(SOURCES).map(([source, rowProps]) => (
        <SheetRow
          key={source}
          {...rowProps}
          disabled={!isOnline || Boolean(busySource)}
          trailing={source === busySource && <Spinner label="Preparing" />}
          onPress={() => pickAttachment(source)}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const panel = { marginBottom: 8, padding: 14, borderRadius: radius.input };
  return {
    notice: { ...panel, gap: 4, backgroundColor: colors.warningContainer },
    error: { ...panel, backgroundColor: colors.errorContainer },
    action: { alignSelf: 'flex-start', marginTop: 6 },
  };
});
