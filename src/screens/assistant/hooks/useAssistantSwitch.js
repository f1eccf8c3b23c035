import { useSelector } from 'react-redux';

import { useUpdateAssistantSettingsMutation } from '../../../api/assistantApi';
import { useGetMeQuery } from '../../../api/directoryApi';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { selectIsAssistantEnabled } from '../selectors';

/** The studio-wide switch. `isEnabled` shows the requested value until `/me` has confirmed it. */
export function useAssistantSwitch() {
  const showError = useErrorToast();
  const isStoredEnabled = useSelector(selectIsAssistantEnabled);
  const me = useGetMeQuery();
  const [updateSettings, update] = useUpdateAssistantSettingsMutation();
  const isAwaitingMe = update.isSuccess && (me.fulfilledTimeStamp ?? 0) < update.fulfilledTimeStamp;

  async function setIsEnabled(enabled) {
    const { error } = await updateSettings({ enabled });
    if (error) showError(error, { onRetry: () => setIsEnabled(enabled) });
  }

  return {
    isEnabled: update.isLoading || isAwaitingMe ? update.originalArgs.enabled : isStoredEnabled,
    isSaving: update.isLoading,
    setIsEnabled,
  };
}
