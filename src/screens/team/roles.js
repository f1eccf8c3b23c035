export const ROLES = {
  agent: { label: 'Agent', description: 'Answers customers, manages leads' },
  admin: { label: 'Admin', description: 'Also manages the studio and team' },
};
