import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DISCARD_CONFIRMATION, useConfirm } from '../components/ConfirmProvider';

/** While `isDirty`, leaving the screen asks first. Returns `leaveScreen()`, which goes back without asking. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingRef.current || (await confirm(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
