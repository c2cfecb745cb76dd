import { sessionEnded } from '../api/ApiError';
import { readValue, removeValue, removeValuesUnder, writeValue } from '../libs/keyValue';
import { currentUser } from '../redux/store';

// Each person has two places, named alike among values and files. Signing out empties only the cache.
export const cachePlace = (userId) => `people/${userId}/cache`;
export const workPlace = (userId) => `people/${userId}/work`;
export const projectPlace = (userId, projectId) => `${cachePlace(userId)}/projects/${projectId}`;

export function currentUserId() {
  if (!currentUser()) throw sessionEnded();
  return currentUser().id;
}

/** Saves something that exists nowhere else. If the device is full, cached answers make room for it. */
export async function writeWork(userId, key, value) {
  try {
    await writeValue(key, value);
  } catch {
    await removeValuesUnder(`${cachePlace(userId)}/`);
    await writeValue(key, value);
  }
}

function valuesIn(place, write) {
  const keyOf = (name) => `${place(currentUserId())}/values/${name}`;
  return {
    read: async (name) => readValue(keyOf(name)),
    write: async (name, value) => write(keyOf(name), value),
    remove: async (name) => removeValue(keyOf(name)),
  };
}

/** The signed-in person's values that can be fetched or worked out again. */
export const personalCache = valuesIn(cachePlace, writeValue);

/** The signed-in person's drafts and choices, which outlast a sign-out. */
export const personalWork = valuesIn(workPlace, (key, value) => writeWork(currentUserId(), key, value));
