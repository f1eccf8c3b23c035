import { Text } from './Text';

export function FieldLabel(props) {
  return <Text variant="secondary" weight="semibold" color="textSecondary" {...props} />;
}
