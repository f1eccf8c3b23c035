import { View } from 'react-native';

import { FieldLabel } from '../../../components/FieldLabel';
import { OptionRow } from '../../../components/SheetRow';
import { ROLES } from '../roles';

export function RolePicker({ value, disabled, onChange }) {
  return (
    <View role="radiogroup" aria-label="Role">
      <FieldLabel>Role</FieldLabel>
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
