import { MediaViewerScreen } from './MediaViewerScreen';

export const mediaRoutes = { MediaViewer: MediaViewerScreen };
