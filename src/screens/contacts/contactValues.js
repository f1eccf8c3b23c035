import { formatPhone } from '../../utils/names';

export const MAX_CUSTOM_FIELD_COUNT = 50;
export const BLANK_CUSTOM_FIELD = { name: '', value: '' };

const TEXT_FIELD_NAMES = ['name', 'phone', 'email'];

/** `[{name, value}]`, sorted by name: the server's map has no order. */
export function listCustomFields({ customFields }) {
  return Object.entries(customFields)
    .map(([name, value]) => ({ name, value }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** A contact without custom fields gets one blank row to type in. */
export function buildFormValues(contact) {
  const { name, phone, email } = contact;
  const rows = listCustomFields(contact);
  return {
    name,
    phone: formatPhone(phone),
    email,
    customFields: rows.length > 0 ? rows : [BLANK_CUSTOM_FIELD],
  };
}

function mapCustomFields(rows) {
  return new Map(rows.map(({ name, value }) => [name.trim(), value.trim()]).filter(([name]) => name));
}

/**
 * The request body that turns `initialValues` into `values`. It holds only what this member changed, so it
 * keeps a teammate's change to another field. A removed or renamed custom field becomes null.
 */
export function buildChanges(initialValues, values) {
  const changes = Object.fromEntries(
    TEXT_FIELD_NAMES.map((name) => [name, values[name].trim()]).filter(
      ([name, value]) => value !== initialValues[name],
    ),
  );
  const initialFields = mapCustomFields(initialValues.customFields);
  const fields = mapCustomFields(values.customFields);
  const fieldChanges = [...new Set([...initialFields.keys(), ...fields.keys()])]
    .filter((name) => fields.get(name) !== initialFields.get(name))
    .map((name) => [name, fields.get(name) ?? null]);
  return fieldChanges.length > 0 ? { ...changes, customFields: Object.fromEntries(fieldChanges) } : changes;
}

/** Returns true, or the error of the name at `index` of `rows`. A wholly blank row is valid, and is ignored. */
export function validateFieldName(rows, index) {
  const names = rows.map(({ name }) => name.trim().toLowerCase());
  if (!names[index]) return !rows[index].value.trim() || 'Give this field a name.';
  return names.indexOf(names[index]) === index || 'There is already a field with this name.';
}

export function validateFieldValue({ name, value }) {
  return Boolean(value.trim()) || !name.trim() || 'Enter a value, or remove this field.';
}
