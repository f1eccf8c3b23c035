import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useRetryMediaDownloadMutation } from '../../../api/mediaApi';
import { Icon } from '../../../components/Icon';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { KIND_LABELS } from '../../triage/messageLabels';
import { MAX_SIZE_BYTES } from '../attachments';
import { formatFileSize } from '../fileLabels';
import { FileCard } from './FileCard';

function FailedDownload({ media, ...props }) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const [retryDownload, { isLoading }] = useRetryMediaDownloadMutation();
  const handleRetry = () => retryDownload(media.id).unwrap().catch(showError);
  return (
    <FileCard
      icon={CloudAlert}
      tone="error"
      detail="Didn't arrive. Tap to try again"
      label="Retry download"
      trailing={<Icon icon={RotateCw} size={18} color="primary" />}
      isBusy={isLoading}
      disabled={!isOnline}
      onPress={handleRetry}
      {...props}
    />
  );
}

/** An inbound file that the server does not have: pending, failed, too large or deleted. */
export function UnavailableMedia({ message: { kind, media }, cardStyle, onLongPress }) {
  const cardProps = {
    title: (kind === 'document' && media?.fileName) || KIND_LABELS[kind],
    style: cardStyle,
  };
  if (media?.status === 'failed')
    return <FailedDownload media={media} onLongPress={onLongPress} {...cardProps} />;
  if (media?.status === 'pending')
    return <FileCard icon={CloudDownload} tone="primary" detail="Receiving…" isBusy {...cardProps} />;
  const detail = media
    ? `Over the ${formatFileSize(MAX_SIZE_BYTES.document)} limit. Ask for a smaller file`
    : 'No longer available';
  return <FileCard icon={CloudAlert} tone="warning" detail={detail} {...cardProps} />;
}
