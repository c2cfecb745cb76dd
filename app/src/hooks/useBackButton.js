import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while the caller is mounted and `enabled`. The latest to mount is asked first. */
export function useBackButton(onBack, enabled = true) {
  const handle = useEffectEvent(() => {
    if (enabled) onBack();
    return enabled;
  });
  // Added once, so that a new render does not change the order.
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => listener.remove();
  }, []);
}
