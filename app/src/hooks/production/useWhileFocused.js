import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The value, held still while another screen covers this one, so that costly figures are not redone unseen. */
export function useWhileFocused(value) {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}
