import { buildConversation } from '../../testing/samples';
import { createTriageActions } from './triageActions';

function runAction(actionName, ...actionArguments) {
  const performAction = jest.fn();
  createTriageActions(performAction)[actionName](...actionArguments);
  return performAction.mock.calls[0][0];
}

test('undoing a bulk assignment restores the assignee of each conversation', () => {
  const conversations = [
    buildConversation({ id: 'a', assigneeId: null }),
    buildConversation({ id: 'b', assigneeId: 'ana' }),
    buildConversation({ id: 'c', assigneeId: 'leo' }),
  ];

  expect(runAction('setAssignee', conversations, 'leo', 'Leo').undoUpdates).toEqual([
    { ids: ['a'], changes: { assigneeId: null } },
    { ids: ['b'], changes: { assigneeId: 'ana' } },
  ]);
});

test('undoing Mark read marks only the conversations that were unread', () => {
  const conversations = [buildConversation({ id: 'a', unreadCount: 2 }), buildConversation({ id: 'b' })];

  expect(runAction('markRead', conversations).undoUpdates).toEqual([
    { ids: ['a'], changes: { markUnread: true } },
  ]);
});

test.each([
  [1, "Couldn't archive Maya Lindqvist. Check your connection."],
  [3, "Couldn't archive 3 conversations. Check your connection."],
])('the failure message for %d archived conversations is %j', (count, expectedMessage) => {
  const conversations = Array(count).fill(buildConversation());

  expect(runAction('setArchived', conversations, true).failureMessage).toBe(expectedMessage);
});
