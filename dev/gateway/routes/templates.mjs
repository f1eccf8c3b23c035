const REVIEW_DELAY_MS = 2000;

// A sample of the rules that messaging channels apply, so that both outcomes can be tried.
const REVIEW_RULES = [
  { pattern: /^\{\{\d+\}\}|\{\{\d+\}\}$/, reason: 'The text can’t start or end with a variable.' },
  { pattern: /\{\{\d+\}\}\s*\{\{\d+\}\}/, reason: 'Two variables need words between them.' },
  { pattern: /\b(password|card number)\b/i, reason: 'A template can’t ask for passwords or card numbers.' },
];

export function addTemplateRoutes({ api, sendWebhook }) {
  api.post('/templates', ({ body: { id, studioId, bodyText } }, response) => {
    const reason = REVIEW_RULES.find(({ pattern }) => pattern.test(bodyText))?.reason;
    const review = { studioId, templateId: id, approved: !reason, reason };
    setTimeout(() => sendWebhook('template.reviewed', review), REVIEW_DELAY_MS);
    response.json({});
  });
}
