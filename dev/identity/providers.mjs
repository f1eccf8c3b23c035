export const CLIENT_ID = 'foyer';
export const CLIENT_SECRET = 'development-client-secret';

export const PROVIDERS = [
  { id: 'primary', label: 'Studio ID' },
  { id: 'secondary', label: 'Work account' },
];

export function getIssuer(urls, providerId) {
  return `${urls.identity}/${providerId}`;
}
