import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { findSizeProblem, prepareAttachment } from '../attachments';

const UNREADABLE_MESSAGE = 'That file couldn’t be opened. Try another one.';
const NO_CAMERA_MESSAGE = 'The camera couldn’t take that. Try again, or choose from the library.';

/** The state holds at most one of `busySource`, `attachment`, `problem` and `isCameraDenied`. */
export function useAttachmentPicker() {
  const { media } = useServices();
  const [state, setState] = useState({});

  async function pickAttachment(source) {
    setState({ busySource: source });
    try {
      const pickedFile = await media.pickFile(source);
      const attachment = pickedFile && (await prepareAttachment(media, pickedFile));
      const problem = attachment && findSizeProblem(attachment);
      setState(problem ? { problem } : { attachment });
    } catch (error) {
      const problem = source.endsWith('Camera') ? NO_CAMERA_MESSAGE : UNREADABLE_MESSAGE;
      setState(error.code === 'camera_denied' ? { isCameraDenied: true } : { problem });
    }
  }

  return { ...state, pickAttachment };
}
