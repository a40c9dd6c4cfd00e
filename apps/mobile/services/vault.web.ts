/** Browsers have no keychain. The server's content policy keeps other scripts off the page. */
export const vault: typeof import('./vault').vault = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
