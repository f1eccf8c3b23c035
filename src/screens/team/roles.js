export const ROLES = {
  agent: { label: 'Agent', description: 'Answers customers and manages leads and contacts' },
  admin: { label: 'Admin', description: 'Also manages the team, templates and the assistant' },
};
