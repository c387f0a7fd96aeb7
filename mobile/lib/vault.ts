import * as SecureStore from 'expo-secure-store';

export const vault = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (key: string, value: string): void => SecureStore.setItem(key, value),
};
