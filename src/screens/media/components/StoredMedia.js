import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Keyboard } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRenewableUrl } from '../hooks/useRenewableUrl';
import { useShareMedia } from '../hooks/useShareMedia';
import { FileCard, getFileCardProps } from './FileCard';
import { PhotoThumbnail, VideoThumbnail } from './Thumbnail';
import { VoiceNote } from './VoiceNote';

function ViewerButton({ label, message, ...props }) {
  const navigation = useNavigation();
  const { media, body, createdAt } = message;

  function openViewer() {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', { media, caption: body, createdAt });
  }

  return <Touchable label={label} onPress={openViewer} {...props} />;
}

function Photo({ message, cardStyle, onLongPress }) {
  const { media } = message;
  const isOnline = useIsOnline();
  const { url, loadCount, hasFailed, renewUrl, handleError, handleLoad } = useRenewableUrl(
    media,
    'thumbnailUrl',
  );
  if (hasFailed) {
    return (
      <FileCard
        icon={ImageOff}
        tone="neutral"
        title="Photo"
        detail={isOnline ? "Didn't load. Tap to try again" : "Loads when you're back online"}
        label="Load photo again"
        onPress={isOnline ? renewUrl : undefined}
        onLongPress={onLongPress}
        style={cardStyle}
      />
    );
  }
  return (
    <ViewerButton label="Open photo" message={message} onLongPress={onLongPress}>
      <PhotoThumbnail
        key={loadCount}
        width={media.width}
        height={media.height}
        source={{ uri: url, cacheKey: `${media.id}:thumbnail` }}
        onError={handleError}
        onLoad={handleLoad}
      />
    </ViewerButton>
  );
}

function Video({ message, onLongPress }) {
  const { url, loadCount, hasFailed, handleError } = useRenewableUrl(message.media, 'url');
  return (
    <ViewerButton label="Play video" message={message} onLongPress={onLongPress}>
      <VideoThumbnail
        key={loadCount}
        messageId={message.id}
        uri={hasFailed ? null : url}
        sizeBytes={message.media.sizeBytes}
        onError={handleError}
      />
    </ViewerButton>
  );
}

function Document({ message: { media }, cardStyle, onLongPress }) {
  const { shareMedia, isSharing } = useShareMedia(media);
  return (
    <FileCard
      {...getFileCardProps(media)}
      label={`Open ${media.fileName}`}
      isBusy={isSharing}
      onPress={shareMedia}
      onLongPress={onLongPress}
      style={cardStyle}
    />
  );
}

/** A file that the server has stored. An image that the server could not decode opens like a document. */
export function StoredMedia(props) {
  const { kind, media } = props.message;
  if (kind === 'image' && media.thumbnailUrl) return <Photo {...props} />;
  if (kind === 'video') return <Video {...props} />;
  if (kind === 'audio') return <VoiceNote {...props} />;
  return <Document {...props} />;
}
