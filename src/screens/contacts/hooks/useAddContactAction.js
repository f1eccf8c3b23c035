import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '../../../hooks/useIsOnline';

/** The action props of an EmptyState that opens the new contact form. */
export function useAddContactAction() {
  const navigation = useNavigation();
  return {
    actionLabel: 'Add a walk-in',
    isActionDisabled: !useIsOnline(),
    onAction: () => navigation.navigate('NewContact'),
  };
}
