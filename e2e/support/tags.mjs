// One more than a picker lists without a search field.
const TAG_NAMES = [
  'Barre',
  'Corporate',
  'Injury',
  'Member',
  'Mornings',
  'Prénatal',
  'Private',
  'Trial',
  'VIP',
];
const TAG_COLORS = ['green', 'orange'];

export async function createManyTags(studio) {
  for (const [index, name] of TAG_NAMES.entries()) {
    await studio.admin.callApi('POST', '/tags', { name, color: TAG_COLORS[index % TAG_COLORS.length] });
  }
}
