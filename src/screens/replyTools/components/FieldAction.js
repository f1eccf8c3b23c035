import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';

/** A button for a field's `accessory`. Its 44-point target does not make the label line taller. */
export function FieldAction(props) {
  return <Button variant="text" size="small" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginVertical: -12 } });
