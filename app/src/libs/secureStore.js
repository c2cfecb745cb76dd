import * as SecureStore from 'expo-secure-store';

// Readable by the background check while the phone is locked, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = async (key) => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS));
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS);
export const removeSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
