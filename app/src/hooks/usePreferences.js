import { useSyncExternalStore } from 'react';
import { preferences } from '../libs/preferences';

export const usePreferences = () => useSyncExternalStore(preferences.subscribe, preferences.get);
