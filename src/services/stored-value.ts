import AsyncStorage from '@react-native-async-storage/async-storage';

interface StoredValue<Value> {
  /** Resolves to null when the entry is missing or unreadable. */
  load: () => Promise<Value | null>;
  save: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** A typed JSON entry in AsyncStorage. */
export function createStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async load() {
      try {
        return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
      } catch {
        return null;
      }
    },
    save: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
