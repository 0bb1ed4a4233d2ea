export const tokenKey = phone => `genchi-token-${phone}`;

export const createTokenStore = phone => ({
  read: async () => localStorage.getItem(tokenKey(phone)),
  write: async token => localStorage.setItem(tokenKey(phone), token),
  clear: async () => localStorage.removeItem(tokenKey(phone)),
});
