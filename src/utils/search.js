import { parseDigits } from 'libphonenumber-js/min';

const ASCII_PATTERN = /^[ -~]*$/;
// Latin, Hebrew and Arabic combining marks.
const MARK_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
// Characters that Unicode decomposition does not reduce to what people type for them.
const REPLACEMENTS = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const TEL_SCHEME_PATTERN = /^tel:/;
// A `tel:` link encodes "+" and a space. A number copied from a phone comes with direction marks.
const PHONE_PUNCTUATION_PATTERN = /%2b|%20|[\s+()./\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069-]/g;

/** Lower case without accents. */
export function foldText(text) {
  // On Hermes, normalize() is a call into the platform, and a search folds every loaded name.
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character]);
}

/** Returns a `filterItems` that looks for the search in `getText(item)`, in any letter case and without accents. */
export function createTextFilter(getText) {
  return function filterItems(items, search) {
    const foldedSearch = foldText(search.trim());
    return items.filter((item) => foldText(getText(item)).includes(foldedSearch));
  };
}

/** The digit strings to look for: as typed, and without a trunk or international prefix of zeros. */
function listDigitVariants(text) {
  const compactText = text
    .replace(TEL_SCHEME_PATTERN, '')
    .replace(/\(0\)/, '')
    .replace(PHONE_PUNCTUATION_PATTERN, '');
  const digits = parseDigits(compactText);
  if (digits.length !== compactText.length) return [];
  return [...new Set([digits, digits.replace(/^0{1,2}(?=\d{3})/, '')])].filter(Boolean);
}

/** Returns `{text, digitVariants}`, or null for a blank query. */
export function parseSearchQuery(input) {
  const text = foldText(input.trim().replace(/\s+/g, ' '));
  if (!text) return null;
  // Every phone number starts with "+", so that character alone must not empty the list.
  return { text, digitVariants: text === '+' ? [''] : listDigitVariants(text) };
}

/** The `[start, end)` of `text` whose characters, each passed through `convertCharacter`, contain `needle`. */
function findRange(text, needle, convertCharacter) {
  const sourceIndexes = [];
  let converted = '';
  for (let index = 0; index < text.length; index += 1) {
    converted += convertCharacter(text[index]);
    while (sourceIndexes.length < converted.length) sourceIndexes.push(index);
  }
  const start = needle ? converted.indexOf(needle) : -1;
  return start < 0 ? null : [sourceIndexes[start], sourceIndexes[start + needle.length - 1] + 1];
}

export function findNameRange(name, query) {
  return query && findRange(name, query.text, foldText);
}

export function findPhoneRange(formattedPhone, query) {
  const ranges = query?.digitVariants.map((digits) => findRange(formattedPhone, digits, parseDigits));
  return ranges?.find(Boolean) ?? null;
}

const foldedNames = new WeakMap();

export function matchesConversation(conversation, query) {
  if (!foldedNames.has(conversation)) foldedNames.set(conversation, foldText(conversation.contactName));
  return (
    foldedNames.get(conversation).includes(query.text) ||
    query.digitVariants.some((digits) => conversation.contactPhone.includes(digits))
  );
}
