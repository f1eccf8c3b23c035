import { api } from '../api/api';
import { directoryApi } from '../api/directoryApi';
import { selectMembers } from '../store/directory/selectors';
import { createTestEnvironment } from '../testing/simulation/testEnvironment';

const MEMBERS_REQUEST = /GET \/members$/;
const LOST_REQUEST = { isRequestLost: true };
const MAX_BACKOFF_MS = 30_000;

async function startWithFirstFetch(plan = {}) {
  const app = createTestEnvironment();
  await app.startInbox();
  app.planNextRequest(MEMBERS_REQUEST, plan);
  const subscription = app.dispatch(directoryApi.endpoints.listMembers.initiate());
  await app.clock.advance(100);
  return { app, subscription };
}

test('the members load after their first fetch is lost', async () => {
  const { app } = await startWithFirstFetch(LOST_REQUEST);

  await app.clock.advance(MAX_BACKOFF_MS);

  expect(app.select(selectMembers)).toMatchObject([{ name: 'Ana Costa' }]);
});

test('a lost refetch is repeated until it succeeds', async () => {
  const { app } = await startWithFirstFetch();
  const results = [{ id: 'member-2', name: 'Leo Marsh' }];
  for (const plan of [LOST_REQUEST, LOST_REQUEST, { response: { data: { results } } }])
    app.planNextRequest(MEMBERS_REQUEST, plan);

  app.dispatch(api.util.invalidateTags(['members']));
  await app.clock.advance(MAX_BACKOFF_MS);

  expect(app.select(selectMembers)).toEqual(results);
  expect(app.listRequests(MEMBERS_REQUEST)).toHaveLength(4);
});

test('a query without a subscriber is not repeated', async () => {
  const { app, subscription } = await startWithFirstFetch(LOST_REQUEST);

  subscription.unsubscribe();
  await app.clock.advance(MAX_BACKOFF_MS);

  expect(app.listRequests(MEMBERS_REQUEST)).toHaveLength(1);
});

test('a query that failed with status 403 is not repeated', async () => {
  const { app } = await startWithFirstFetch({
    response: { status: 403, data: { code: 'permission_denied' } },
  });

  await app.clock.advance(MAX_BACKOFF_MS);

  expect(app.listRequests(MEMBERS_REQUEST)).toHaveLength(1);
});
