import {
  chooseFilter,
  getButton,
  getMessage,
  openApp,
  openConversation,
  openInbox,
  openTab,
  pressAndHold,
} from '../support/app.mjs';
import { defineScreenshots, holdRequests } from '../support/screenshots.mjs';
import { createStudio } from '../support/studio.mjs';

async function showLearnings(page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Learnings/).click();
}

defineScreenshots('assistant', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ seed: 'busy' });
  await openInbox(page, studio.admin, { themeName });

  await openConversation(page, 'Maya');
  await getButton(page, /^Assistant: /).click();
  await capture('assistant-pause');
  await getButton(page, 'Close').click();
  await pressAndHold(getMessage(page, 'Foundations'));
  await getButton(page, 'Correct answer').click();
  await capture('assistant-correct');
  await getButton(page, 'Save for review').click();
  await capture('assistant-correct-invalid');
  await page.getByRole('textbox', { name: 'Answer' }).fill('Yes! Foundations runs on Thursday at 19:00.');
  await getButton(page, 'Save for review').click();
  await getButton(page, 'Done').waitFor();
  await capture('assistant-correct-saved');
  await getButton(page, 'Done').click();
  await getButton(page, 'Ask assistant').click();
  await capture('assistant-ask');
  await page.getByRole('textbox', { name: 'Instruction' }).fill('Offer the trial');
  await getButton(page, 'Resume and ask').click();
  await getMessage(page, 'Would you like to book?').waitFor();
  await capture('assistant-replied');
  await getButton(page, 'Back').click();

  await openConversation(page, 'Elif');
  await getButton(page, 'Teach').waitFor();
  await capture('assistant-escalated');
  await getButton(page, 'Teach').click();
  await capture('assistant-teach');
  await getButton(page, 'Close').click();
  const request = { id: 'pending', status: 'pending', expiresAt: new Date(Date.now() + 60_000) };
  await page.route(/assistant-activity/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { request } }),
  );
  await getButton(page, 'Ask assistant').click();
  await getButton(page, 'Ask to reply').click();
  await page.getByText('The assistant is writing').waitFor();
  await capture('assistant-writing');
  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Back').click();

  await showLearnings(page);
  await getButton(page, 'Edit').first().waitFor();
  await capture('learnings-pending');
  await getButton(page.getByTestId('learning').filter({ hasText: 'courtyard' }), 'Edit').click();
  await capture('learnings-edit');
  await getButton(page, 'Save and approve').click();
  await chooseFilter(page, 'Approved');
  await getButton(page, 'Withdraw').first().waitFor();
  await capture('learnings-approved');
  await chooseFilter(page, 'Rejected');
  await page.getByText('Replaced by a newer answer').waitFor();
  await capture('learnings-rejected');
});

defineScreenshots('learnings states', async ({ page, themeName, capture }) => {
  const studio = await createStudio({ isAssistantEnabled: false });
  await studio.createCustomer().sendMessage('Hello');
  await openApp(page, studio.admin, { themeName });
  const failRequests = await holdRequests(page, /^\/learnings\?status=approved/);
  await showLearnings(page);
  await page.getByText('Nothing to review').waitFor();
  await capture('learnings-empty');
  await chooseFilter(page, 'Approved');
  await capture('learnings-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('learnings-error');

  await studio.agent.callApi('POST', '/learnings', {
    question: 'هل لديكم حصص للمبتدئين يوم السبت؟',
    answer: `${'Our Saturday class suits complete beginners. '.repeat(6)}https://northlight.example/timetable/saturday-beginners`,
  });
  await chooseFilter(page, 'Pending');
  await getButton(page, 'Edit').waitFor();
  await page.context().setOffline(true);
  await capture('learnings-offline');
  await page.context().setOffline(false);

  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');
  await openConversation(page, 'Maya');
  await getButton(page, 'Ask assistant').click();
  await capture('assistant-off');
});
