import { foldText } from '../../utils/search';

const COMMAND_PATTERN = /(^|\s)\/(\S*)$/;

/** What follows the slash when `draft` ends in a word such as "/park", and otherwise null. */
export function getSlashQuery(draft) {
  return draft.match(COMMAND_PATTERN)?.[2] ?? null;
}

/** Adds `body` to the end of `draft`, replacing a slash command if there is one. */
export function insertQuickReply(draft, body) {
  const start = draft.replace(COMMAND_PATTERN, '$1');
  return /\S$/.test(start) ? `${start} ${body}` : start + body;
}

/** Shortcuts that start with `query` come first, then any other match in a shortcut or a text. */
export function filterQuickReplies(quickReplies, query) {
  const foldedQuery = foldText(query.trim().replace(/^\//, ''));
  const isPrefixMatch = ({ shortcut }) => foldText(shortcut).startsWith(foldedQuery);
  const matches = quickReplies.filter(({ shortcut, body }) =>
    foldText(`${shortcut} ${body}`).includes(foldedQuery),
  );
  return [...matches.filter(isPrefixMatch), ...matches.filter((match) => !isPrefixMatch(match))];
}
