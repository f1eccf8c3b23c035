import {
  chooseFilter,
  chooseMenuItem,
  getButton,
  getComposer,
  getMessage,
  getRow,
  getSheet,
  openApp,
  openConversation,
  openInbox,
  openTab,
  pressAndHold,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { postGatewayControl } from '../support/stack.mjs';
import { createStudio } from '../support/studio.mjs';

const PARKING = { question: 'Is there parking?', answer: 'Parking is free on the street.' };

async function createApprovedLearning(studio, values) {
  const learning = await studio.admin.callApi('POST', '/learnings', values);
  await studio.admin.callApi('POST', `/learnings/${learning.id}/approve`, {});
}

async function listReceivedBodies(customer) {
  return (await customer.listReceivedMessages()).map(({ body }) => body);
}

async function openAsMember(page, member, customer) {
  await openInbox(page, member);
  await openConversation(page, customer.name);
}

async function openLearnings(page, admin) {
  await openApp(page, admin);
  await openTab(page, 'Settings');
  await getButton(page, /^Learnings/).click();
}

function getLearning(page, text) {
  return page.getByTestId('learning').filter({ hasText: text });
}

function getField(page, name) {
  return page.getByRole('dialog').getByRole('textbox', { name });
}

/** A page with its own storage, for a second member. */
const testWithAdmin = test.extend({
  adminPage: async ({ browser }, use) => {
    const page = await browser.newPage();
    await use(page);
    await page.close();
  },
});

test('acceptance 5: while paused, the assistant does not reply and the conversation needs attention', async ({
  page,
  studio,
  customer,
}) => {
  await createApprovedLearning(studio, PARKING);
  await customer.sendMessage('Hello');
  await openAsMember(page, studio.agent, customer);
  await expect(getMessage(page, 'How can I help?')).toBeVisible();

  await chooseMenuItem(page, 'Pause assistant');
  await getButton(page, 'For 1 hour').click();
  await expect(getButton(page, /^Assistant: /)).toHaveText(/^Paused until .*\d:\d\d/);
  await customer.sendMessage(PARKING.question);

  // A later message in another conversation is answered, so this one's turn has passed.
  const otherCustomer = studio.createCustomer('Tomás Ferreira');
  await otherCustomer.sendMessage(PARKING.question);
  await expect.poll(() => listReceivedBodies(otherCustomer)).toEqual([PARKING.answer]);
  expect(await listReceivedBodies(customer)).not.toContain(PARKING.answer);
  await getButton(page, 'Back').click();
  await chooseFilter(page, 'Needs attention');
  await expect(getRow(page, customer.name)).toBeVisible();
});

test('acceptance 6: after resuming, "offer the trial" gets a message from the AI assistant', async ({
  page,
}) => {
  const studio = await createStudio({ seed: 'catalogue' });
  const customer = studio.createCustomer();
  await customer.sendMessage('Thanks');
  const conversation = await customer.getConversation();
  await studio.agent.callApi('POST', `/conversations/${conversation.id}/pause`, { hours: null });
  await openAsMember(page, studio.agent, customer);

  await getButton(page, 'Ask assistant').click();
  await getField(page, 'Instruction').fill('offer the trial');
  await expect(page.getByText('15 / 500')).toBeVisible();
  await getButton(page, 'Resume and ask').click();

  await expect(getMessage(page, 'Trial class is €25.00')).toContainText('AI assistant');
  await expect(getButton(page, 'Assistant: Active')).toBeVisible();
  await expect(page.getByText('The assistant is writing')).toBeHidden();
  await expect
    .poll(() => listReceivedBodies(customer))
    .toEqual([expect.not.stringContaining('offer the trial')]);
});

test("acceptance 7: paying the assistant's link raises the sales tile by 25.00", async ({ page }) => {
  const studio = await createStudio({ seed: 'catalogue' });
  const customer = studio.createCustomer();
  await customer.sendMessage("I'd like to book the trial class");
  await openApp(page, studio.admin);
  await expect(page.getByTestId('sales-tile')).toContainText('€0.00');
  await openTab(page, 'Inbox');
  await openConversation(page, customer.name);
  const linkMessage = getMessage(page, '€25.00');
  await expect(linkMessage).toContainText(/AI assistant.*Link sent/);
  await expect.poll(() => listReceivedBodies(customer)).toHaveLength(1);

  const [body] = await listReceivedBodies(customer);
  await postGatewayControl(`payment-links/${body.split('/').at(-1)}/pay`);

  await expect(linkMessage).toContainText('Paid');
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(page.getByTestId('sales-tile')).toContainText('€25.00');
});

testWithAdmin(
  "acceptance 8: an agent's correction moves from Pending to Approved and replaces the old answer",
  async ({ page, adminPage, studio, customer }) => {
    const correction = 'Use our courtyard.';
    await createApprovedLearning(studio, PARKING);
    await customer.sendMessage('Where can I park?');
    await openAsMember(page, studio.agent, customer);

    await pressAndHold(getMessage(page, PARKING.answer));
    await getButton(page, 'Correct answer').click();
    await expect(getSheet(page, 'Correct answer')).toContainText(PARKING.answer);
    await expect(getField(page, 'Question')).toHaveValue('Where can I park?');
    await getField(page, 'Answer').fill(correction);
    await getButton(page, 'Save for review').click();
    await getButton(page, 'Put it in my reply').click();
    await expect(getComposer(page)).toHaveValue(correction);

    await openLearnings(adminPage, studio.admin);
    await expect(adminPage.getByRole('radio', { name: 'Pending · 1' })).toBeChecked();
    await getButton(getLearning(adminPage, correction), 'Approve').click();
    await expect(adminPage.getByText('Nothing to review')).toBeVisible();
    await chooseFilter(adminPage, 'Approved');
    await expect(adminPage.getByTestId('learning')).toHaveText([new RegExp(correction)]);
    await chooseFilter(adminPage, 'Rejected');
    await expect(getLearning(adminPage, PARKING.answer)).toContainText('Replaced by a newer answer');
  },
);

testWithAdmin(
  'an escalated question is taught and approved, and the next customer gets the answer in other words',
  async ({ page, adminPage, studio, customer }) => {
    const answer = 'Yes, there are two showers, with towels.';
    await customer.sendMessage('Do you have showers?');
    await openInbox(page, studio.agent);
    await chooseFilter(page, 'Needs attention');
    await openConversation(page, customer.name);
    await expect(page.getByText("The assistant doesn't know this yet")).toBeVisible();

    await getButton(page, 'Teach').click();
    await getField(page, 'Answer').fill('Yes, two.');
    await getButton(page, 'Save for review').click();
    await getButton(page, 'Done').click();

    await openLearnings(adminPage, studio.admin);
    await getButton(getLearning(adminPage, 'Do you have showers?'), 'Edit').click();
    await getField(adminPage, 'Answer').fill(answer);
    await getButton(adminPage, 'Save and approve').click();
    await expect(adminPage.getByText('Nothing to review')).toBeVisible();

    const nextCustomer = studio.createCustomer('Tomás Ferreira');
    await nextCustomer.sendMessage('Hi, can I take a shower at the studio?');
    await expect.poll(() => listReceivedBodies(nextCustomer)).toEqual([answer]);
  },
);

test('an instruction that the assistant does not know ends in a reason', async ({
  page,
  studio,
  customer,
}) => {
  await customer.sendMessage('Thanks');
  await openAsMember(page, studio.agent, customer);

  await getButton(page, 'Ask assistant').click();
  await getField(page, 'Instruction').fill('mention the sauna');
  await getButton(page, 'Ask to reply').click();

  await expect(page.getByText("The assistant doesn't know this yet")).toBeVisible();
  await expect(getButton(page, 'Teach')).toBeVisible();
});

test('withdrawing an approved learning can be undone', async ({ page, studio }) => {
  await createApprovedLearning(studio, PARKING);
  await openLearnings(page, studio.admin);
  await chooseFilter(page, 'Approved');

  await getButton(page, 'Withdraw').click();
  await expect(page.getByText('No answers yet')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getLearning(page, PARKING.question)).toBeVisible();
});

testWithAdmin(
  "the studio switch pauses an agent's open conversation",
  async ({ page, adminPage, studio, customer }) => {
    await customer.sendMessage('Thanks');
    await openAsMember(page, studio.agent, customer);
    await openApp(adminPage, studio.admin);
    await openTab(adminPage, 'Settings');

    await adminPage.getByRole('switch', { name: 'Assistant replies' }).click();

    await getButton(page, 'Assistant: Paused').click();
    await expect(page.getByText('An admin can switch it on in Settings.')).toBeVisible();
  },
);
