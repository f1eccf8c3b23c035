import { useEffect, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useSetDeviceMutation } from '../api/devicesApi';
import { useServices } from '../services/ServicesContext';
import { selectIsForeground } from '../store/device/slice';
import { selectToken } from '../store/session/selectors';
import { selectConnectionStatus } from '../store/sync/selectors';

/**
 * Keeps the server's device token equal to the phone's. It checks again on each reconnect and each return
 * to the foreground, since the permission can change in the system settings.
 * Returns whether the phone has a device token, or null until that is known.
 */
export function useDeviceRegistration(isEnabled) {
  const { push } = useServices();
  const store = useStore();
  const [setDevice] = useSetDeviceMutation();
  const [hasDeviceToken, setHasDeviceToken] = useState(null);
  const isConnected = useSelector(selectConnectionStatus) === 'connected';
  const isForeground = useSelector(selectIsForeground);
  // The permission prompt itself leaves the foreground, so asking on every return would loop.
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (!isConnected || !isForeground) return undefined;
    let isCurrent = true;
    const shouldAsk = !hasAskedRef.current;
    hasAskedRef.current = isEnabled;

    (isEnabled ? push.register({ shouldAsk }) : Promise.resolve(null)).then((device) => {
      if (!isCurrent) return;
      setHasDeviceToken(device !== null);
      setDevice(device);
    });
    return () => {
      isCurrent = false;
    };
  }, [push, setDevice, isEnabled, isConnected, isForeground]);

  useEffect(
    () => () => {
      // A studio switch also unmounts this hook, and keeps the token.
      if (!selectToken(store.getState())) push.unregister();
    },
    [push, store],
  );

  return hasDeviceToken;
}
