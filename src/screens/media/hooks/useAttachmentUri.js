import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** The local file of an unsent message. Null while it is looked up, and when it is gone. */
export function useAttachmentUri(messageId) {
  const { media } = useServices();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    media.getAttachmentUri(messageId).then(setUri);
  }, [media, messageId]);
  return uri;
}
