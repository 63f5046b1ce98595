const TOKEN_KEY = 'preview.sessionToken';

export const browserTokenStorage = {
  async loadToken() {
    return localStorage.getItem(TOKEN_KEY);
  },

  async saveToken(token) {
    localStorage.setItem(TOKEN_KEY, token);
  },

  async deleteToken() {
    localStorage.removeItem(TOKEN_KEY);
  },
};
