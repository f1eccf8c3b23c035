import { View } from 'react-native';

import { OptionRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { ROLES } from '../roles';

export function RolePicker({ value, disabled, onChange }) {
  return (
    <View role="radiogroup" aria-label="Role">
      <Text variant="secondary" weight="semibold" color="textSecondary">
        Role
      </Text>
      {Object.entries(ROLES).map(([role, { label, description }]) => (
        <OptionRow
          key={role}
          label={label}
          description={description}
          isChecked={role === value}
          disabled={disabled}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </View>
  );
}
