// What can happen in a scenario. A step gets the run and `choose(items)`, which picks by the step's numbers.
import { selectLists } from '../../store/conversations/selectors';
import { listOpened, nextPageRequested } from '../../store/conversations/slice';
import { updateConversations } from '../../store/conversations/thunks';
import { selectUnsentMessagesById } from '../../store/drafts/selectors';
import { postUnsentMessage, sendMessage } from '../../store/drafts/thunks';
import { selectOpenConversationIds, selectVisibleMessages } from '../../store/messages/selectors';
import { olderPageRequested, timelineClosed, timelineOpened } from '../../store/messages/slice';
import { retryFailedMessage } from '../../store/messages/thunks';

export const MINUTE_MS = 60_000;

/** The query parameters of each list key. */
export const LIST_PARAMS = {
  all: {},
  mine: { filter: 'mine' },
  unassigned: { filter: 'unassigned' },
  needs_attention: { filter: 'needs_attention' },
  archived: { archived: true },
  'tag:vip': { tagId: 'vip' },
};

const ignoreError = () => {};

function listChanges({ memberId }) {
  return [
    ...[true, false].flatMap((value) => [{ pinned: value }, { archived: value }]),
    ...[memberId, 'teammate', null].map((assigneeId) => ({ assigneeId })),
    { addTagIds: ['vip'] },
    { removeTagIds: ['vip'] },
  ];
}

/** Half of the time an open conversation, so that timelines see many events. */
function chooseConversationId({ studio, select }, choose) {
  const openIds = select(selectOpenConversationIds).filter((id) => studio.conversations.has(id));
  const allIds = [...studio.conversations.keys()];
  return choose(openIds.length > 0 ? choose([openIds, allIds]) : allIds);
}

function withOpenConversation(runStep) {
  return (run, choose) => {
    const id = choose(run.select(selectOpenConversationIds));
    if (id) runStep(run, id, choose);
  };
}

export function retryMessage({ dispatch }, { id, isUnsent }) {
  dispatch(isUnsent ? postUnsentMessage(id) : retryFailedMessage(id)).catch(ignoreError);
}

const SERVER_STEPS = {
  receiveMessage(run, choose) {
    run.studio.receiveMessage(chooseConversationId(run, choose), `inbound ${run.studio.sequence}`);
  },
  receiveLateMessage(run, choose) {
    const ageMs = choose([1, 60, 125, 152, 500]) * MINUTE_MS;
    run.studio.receiveMessage(chooseConversationId(run, choose), `late ${run.studio.sequence}`, { ageMs });
  },
  createConversation({ studio }, choose) {
    studio.createConversation({ ageMs: choose([0, 3, 500]) * MINUTE_MS });
  },
  changeConversation(run, choose) {
    const changes = choose([...listChanges(run.studio), { needsAttention: true }]);
    run.studio.updateConversation(chooseConversationId(run, choose), changes);
  },
  changeMessageStatus(run, choose) {
    const messages = run.studio.listMessages(chooseConversationId(run, choose));
    const message = choose(choose([messages, messages.slice(-2)]));
    if (message) run.studio.setMessageStatus(message.id, choose(['sent', 'read', 'failed']));
  },
  deleteConversation({ studio }, choose) {
    if (studio.conversations.size > 1) studio.deleteConversation(choose([...studio.conversations.keys()]));
  },
  changeResource: ({ studio }) => studio.changeResource('tags'),
};

const MEMBER_STEPS = {
  openList: ({ dispatch }, choose) => dispatch(listOpened(choose(Object.keys(LIST_PARAMS)))),
  loadNextPage: (run, choose) =>
    run.dispatch(nextPageRequested(choose(Object.keys(run.select(selectLists))))),
  openConversation({ studio, dispatch }, choose) {
    const ids = [...studio.conversations.keys(), ...studio.tombstones.map(({ id }) => id)];
    dispatch(timelineOpened(choose(ids)));
  },
  closeConversation: withOpenConversation((run, id) => run.dispatch(timelineClosed(id))),
  reopenFirstConversation: ({ dispatch, firstId }) => dispatch(timelineOpened(firstId)),
  loadOlderPage: withOpenConversation((run, id) => run.dispatch(olderPageRequested({ conversationId: id }))),
  updateOptimistically(run, choose) {
    const ids = new Set([chooseConversationId(run, choose), chooseConversationId(run, choose)]);
    run.dispatch(updateConversations([...ids], choose(listChanges(run.studio)))).catch(ignoreError);
  },
  sendReply: withOpenConversation((run, conversationId) => {
    const body = `reply ${run.replies.length}`;
    run.replies.push({ conversationId, body });
    run.dispatch(sendMessage(conversationId, { kind: 'text', body }));
  }),
  retryReply: withOpenConversation((run, id, choose) => {
    const messages = [
      ...Object.values(run.select(selectUnsentMessagesById)),
      ...run.select(selectVisibleMessages, id),
    ];
    const message = choose(messages.filter(({ status }) => status === 'failed'));
    if (message) retryMessage(run, message);
  }),
};

const DEVICE_STEPS = {
  closeSocket: ({ transport }) => transport.listOpenSockets()[0]?.closeFromServer(),
  silenceSocket: ({ transport }) => transport.listOpenSockets()[0]?.close(),
  toggleNetwork: ({ network }) => network.setValue(!network.getValue()),
  toggleForeground({ appState, transport }) {
    if (appState.getValue()) transport.listOpenSockets()[0]?.close();
    appState.setValue(!appState.getValue());
  },
  async restartApp({ startApp, dispatch, select }) {
    const openIds = select(selectOpenConversationIds);
    await startApp();
    dispatch(listOpened('all'));
    if (openIds.length > 0) dispatch(timelineOpened(openIds[0]));
  },
};

export const STEPS = { ...SERVER_STEPS, ...MEMBER_STEPS, ...DEVICE_STEPS };

/** A step that is not listed has weight 1. */
export const STEP_WEIGHTS = {
  receiveMessage: 4,
  receiveLateMessage: 3,
  changeConversation: 5,
  changeMessageStatus: 3,
  openList: 2,
  loadNextPage: 2,
  openConversation: 2,
  updateOptimistically: 2,
  sendReply: 3,
  retryReply: 2,
};
