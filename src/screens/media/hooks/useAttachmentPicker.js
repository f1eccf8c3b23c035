import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { getSizeError, prepareAttachment } from '../attachments';

const UNREADABLE_MESSAGE = "That file couldn't be opened. Try another one.";
const NO_CAMERA_MESSAGE = "The camera couldn't take that. Try again, or choose from the library.";

/** The state has at most one of `busySource`, `attachment` (with `isFromCamera`), `errorMessage` and `isCameraDenied`. */
export function useAttachmentPicker() {
  const { media } = useServices();
  const [state, setState] = useState({});

  async function pickAttachment(source) {
    const isFromCamera = source.endsWith('Camera');
    setState({ busySource: source });
    try {
      const pickedFile = await media.pickFile(source);
      const attachment = pickedFile && (await prepareAttachment(media, pickedFile));
      const errorMessage = attachment && getSizeError(attachment);
      setState(errorMessage ? { errorMessage } : { attachment, isFromCamera });
    } catch (error) {
      const errorMessage = isFromCamera ? NO_CAMERA_MESSAGE : UNREADABLE_MESSAGE;
      setState(error.code === 'camera_denied' ? { isCameraDenied: true } : { errorMessage });
    }
  }

  return { ...state, pickAttachment, clearAttachment: () => setState({}) };
}
