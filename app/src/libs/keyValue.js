import { textStore } from './textStore';

export async function readValue(key) {
  return JSON.parse(await textStore.get(key));
}

export const writeValue = (key, value) => textStore.set(key, JSON.stringify(value));
export const removeValue = (key) => textStore.remove([key]);

export async function keysUnder(prefix) {
  return (await textStore.keys()).filter((key) => key.startsWith(prefix));
}

/** Every `[key, value]` whose key starts with `prefix`. */
export async function readValuesUnder(prefix) {
  const keys = await keysUnder(prefix);
  const texts = await textStore.getMany(keys);
  return keys.map((key, index) => [key, JSON.parse(texts[index])]).filter(([, value]) => value !== null);
}

export async function removeValuesUnder(prefix) {
  await textStore.remove(await keysUnder(prefix));
}
