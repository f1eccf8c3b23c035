import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from '../../../components/IconButton';
import { useAddContactAction } from '../hooks/useAddContactAction';

export function AddContactButton() {
  const { isActionDisabled, onAction } = useAddContactAction();
  return (
    <IconButton
      label="Add contact"
      icon={Plus}
      variant="primary"
      disabled={isActionDisabled}
      onPress={onAction}
    />
  );
}
