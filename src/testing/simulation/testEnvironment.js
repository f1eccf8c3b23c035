import { selectListRows } from '../../store/conversations/selectors';
import { listOpened } from '../../store/conversations/slice';
import { sendMessage } from '../../store/drafts/thunks';
import { selectVisibleMessages } from '../../store/messages/selectors';
import { timelineClosed, timelineOpened } from '../../store/messages/slice';
import { createEnvironment } from './environment';
import { RELIABLE_POLICY } from './transport';

let currentClock = null;
afterEach(() => currentClock?.uninstall());

/** An environment for one Jest test, on a network that is instant and reliable until the test scripts a fault. */
export function createTestEnvironment(options) {
  const environment = createEnvironment(options);
  const { clock, transport, dispatch, select } = environment;
  const requestPlans = [];
  const matchRequest = (pattern, { method, url }) => pattern.test(`${method} ${url}`);
  currentClock = clock;

  transport.policy = {
    ...RELIABLE_POLICY,
    planRequest(request) {
      const index = requestPlans.findIndex(({ pattern }) => matchRequest(pattern, request));
      return index < 0 ? {} : requestPlans.splice(index, 1)[0].plan;
    },
  };

  async function dispatchAndFlush(action) {
    dispatch(action);
    await clock.advance(0);
  }

  return Object.assign(environment, {
    /** Applies `plan` (see RELIABLE_POLICY) to the next request whose "METHOD /path" matches `pattern`. */
    planNextRequest: (pattern, plan) => requestPlans.push({ pattern, plan }),
    listRequests: (pattern) => transport.requests.filter((request) => matchRequest(pattern, request)),

    /** Runs `write` and delivers each of its frames once per value of `delaysMs`. Returns its result. */
    deliverFramesAfter(delaysMs, write) {
      transport.policy.planFrame = () => delaysMs;
      const result = write();
      transport.policy.planFrame = RELIABLE_POLICY.planFrame;
      return result;
    },
    dropFrames: (write) => environment.deliverFramesAfter([], write),

    async startInbox() {
      await environment.startApp();
      dispatch(listOpened('all'));
      await clock.advance(100);
    },
    /** Starts a resynchronization. */
    async returnToForeground() {
      environment.appState.setValue(false);
      environment.appState.setValue(true);
      await clock.advance(0);
    },
    dispatchAndFlush,
    openConversation: (id) => dispatchAndFlush(timelineOpened(id)),
    closeConversation: (id) => dispatchAndFlush(timelineClosed(id)),
    sendText: (id, body) => dispatchAndFlush(sendMessage(id, { kind: 'text', body })),
    listRowIds: (listKey = 'all') => select(selectListRows, listKey).map(({ id }) => id),
    listBodies: (id) => select(selectVisibleMessages, id).map(({ body }) => body),
  });
}
