/** The sources that staff choose from when they add a contact. */
export const STAFF_SOURCE_LABELS = {
  walk_in: 'Walk-in',
  referral: 'Referral',
  phone_call: 'Phone call',
  online: 'Online',
};

const SOURCE_LABELS = { ...STAFF_SOURCE_LABELS, chat: 'Wrote in chat', automation: 'Automation' };

export function getSourceLabel(source) {
  return SOURCE_LABELS[source] ?? source;
}
