// A browser has no keychain.
export const vault = {
  read: async (key: string): Promise<string | null> => localStorage.getItem(key),
  write: (key: string, value: string): void => localStorage.setItem(key, value),
};
