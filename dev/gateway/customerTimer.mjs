const INTERVAL_MS = 25_000;

const CUSTOMERS = [
  { name: 'Ingrid Solberg', phone: '+447700900801' },
  { name: 'Mateo Álvarez', phone: '+447700900802' },
  { name: 'Yuki Tanaka', phone: '+447700900803' },
  { name: 'Fatima Zahra', phone: '+447700900804' },
  { name: 'Callum Reid', phone: '+447700900805' },
];

const QUESTIONS = [
  'Hi! Do you have a class for complete beginners?',
  'Is there parking at the studio?',
  'I would like to book a trial class',
  'Do I need grip socks?',
  'Can I bring a friend on Saturday?',
  'I left my water bottle there yesterday 🙈',
  'Could I talk to someone about a gift card?',
];

/** Makes a customer write to the studio at a fixed interval. */
export function startCustomerTimer(gateway, studioId) {
  let messageCount = 0;
  setInterval(() => {
    const customer = CUSTOMERS[messageCount % CUSTOMERS.length];
    gateway.chats.sendAsCustomer({ studioId, ...customer, body: QUESTIONS[messageCount % QUESTIONS.length] });
    messageCount += 1;
  }, INTERVAL_MS);
}
