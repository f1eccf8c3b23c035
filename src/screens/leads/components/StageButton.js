import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Chip } from '../../../components/Chip';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { STAGES } from '../stages';

/** A lead's `stage` in its tone, as the button of the stage menu. `labelPrefix` starts its accessibility label. */
export function StageButton({ stage, labelPrefix, onPress }) {
  const { label, tone } = STAGES[stage];
  return (
    <Chip
      label={label}
      accessibilityLabel={`${labelPrefix}: ${label}`}
      trailingIcon={ChevronDown}
      tone={tone}
      size="small"
      disabled={!useIsOnline()}
      onPress={onPress}
    />
  );
}
