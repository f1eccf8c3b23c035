import { useAttachmentUri } from '../hooks/useAttachmentUri';
import { FileCard, getFileCardProps } from './FileCard';
import { PhotoThumbnail, VideoThumbnail } from './Thumbnail';
import { UploadProgress } from './UploadProgress';

export function UnsentMedia({ message: { id, attachment } }) {
  const uri = useAttachmentUri(id);
  const { kind, width, height, sizeBytes } = attachment;
  return (
    <>
      {kind === 'image' && <PhotoThumbnail width={width} height={height} source={uri} cachePolicy="none" />}
      {kind === 'video' && <VideoThumbnail messageId={id} uri={uri} sizeBytes={sizeBytes} />}
      {kind === 'document' && <FileCard {...getFileCardProps(attachment)} />}
      <UploadProgress messageId={id} sizeBytes={sizeBytes} />
    </>
  );
}
