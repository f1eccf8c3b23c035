import { Linking } from 'react-native';

import { startAudio } from './media/audio';
import { clearCache, loadVideoPoster, shareFile } from './media/cache';
import {
  createUploadPart,
  deleteAttachment,
  getAttachmentUri,
  getFileSize,
  storeAttachment,
} from './media/outbox';
import { convertPhoto } from './media/photos';
import { pickFile } from './media/pickers';

export function createMediaService() {
  return {
    pickFile,
    openSettings: () => Linking.openSettings(),
    convertPhoto,
    getFileSize,
    storeAttachment,
    getAttachmentUri,
    createUploadPart,
    deleteAttachment,
    loadVideoPoster,
    shareFile,
    clearCache,
    startAudio,
  };
}
