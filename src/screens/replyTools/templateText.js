import { getLengthError, isBlank } from '../../utils/textValidation';
import { collapseWhitespace } from './collapseWhitespace';

export const MAX_TEMPLATE_LENGTH = 1024;
const MAX_VARIABLE_COUNT = 10;
const PLACEHOLDER_PATTERN = /\{\{\s*([1-9][0-9]?)\s*\}\}/g;

function listVariableNumbers(bodyText) {
  return [...bodyText.matchAll(PLACEHOLDER_PATTERN)].map(([, number]) => Number(number));
}

function countVariables(bodyText) {
  return Math.max(0, ...listVariableNumbers(bodyText));
}

/** The text as `[{text, isVariable}]`. A variable without a value keeps its placeholder. */
export function splitTemplate(bodyText, values = []) {
  return bodyText.split(PLACEHOLDER_PATTERN).map((part, index) => {
    if (index % 2 === 0) return { text: part, isVariable: false };
    return { text: collapseWhitespace(values[part - 1] ?? '') || `{{${part}}}`, isVariable: true };
  });
}

export function fillTemplate(bodyText, values) {
  return splitTemplate(bodyText, values)
    .map(({ text }) => text)
    .join('');
}

/** The text on one line, with a blank for each variable. */
export function summarizeTemplate(bodyText) {
  return collapseWhitespace(bodyText.replace(PLACEHOLDER_PATTERN, '___'));
}

/** The words that lead up to variable `number`, such as "class is on …". */
export function getVariableContext(bodyText, number) {
  const parts = bodyText.split(PLACEHOLDER_PATTERN);
  const index = parts.findIndex((part, partIndex) => partIndex % 2 === 1 && Number(part) === number);
  const [wordsBefore] = parts[index - 1].match(/(\S+\s+){0,3}\S*$/);
  return collapseWhitespace(`${wordsBefore}…`);
}

export function appendVariable(bodyText) {
  const separator = /\S$/.test(bodyText) ? ' ' : '';
  return `${bodyText}${separator}{{${countVariables(bodyText) + 1}}}`;
}

/** The user-facing error for a new template's `bodyText`, or undefined. */
export function getTemplateTextError(bodyText) {
  if (isBlank(bodyText)) return 'Write the message.';
  if (/\{\{|\}\}/.test(bodyText.replace(PLACEHOLDER_PATTERN, ' '))) {
    return 'Write a variable as a number in double braces, like {{1}}.';
  }
  const variableCount = countVariables(bodyText);
  if (variableCount > MAX_VARIABLE_COUNT) return `A template holds ${MAX_VARIABLE_COUNT} variables at most.`;
  if (new Set(listVariableNumbers(bodyText)).size !== variableCount) {
    return 'Number the variables from {{1}}, without skipping one.';
  }
  return getLengthError(bodyText, MAX_TEMPLATE_LENGTH);
}

/** "pt-br" becomes "pt_BR". Null when `text` is not a language code. */
export function parseLanguageCode(text) {
  const match = text.trim().match(/^([a-z]{2,3})(?:[-_ ]([a-z]{2}))?$/i);
  return match && [match[1].toLowerCase(), match[2]?.toUpperCase()].filter(Boolean).join('_');
}
