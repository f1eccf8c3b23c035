const TOKEN_KEY = 'foyer.token';

export const browserTokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

// In Chromium, NetInfo listens to navigator.connection, which does not report every change.
export const browserNetwork = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
  },
};
