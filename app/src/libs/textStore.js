import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small texts by key. Android allows 2 MB a value and 6 MB in all; anything large is a file. */
export const textStore = {
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) => (keys.length ? (await AsyncStorage.multiGet(keys)).map(([, text]) => text) : []),
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),
  keys: () => AsyncStorage.getAllKeys(),
};
