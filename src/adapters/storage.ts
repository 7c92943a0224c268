import AsyncStorage from '@react-native-async-storage/async-storage';

/** Not encrypted. Android holds 2 MB per entry and 6 MB in all. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const asyncStorage: KeyValueStorage = AsyncStorage;
