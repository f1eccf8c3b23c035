import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation that starts outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef();

export function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}
