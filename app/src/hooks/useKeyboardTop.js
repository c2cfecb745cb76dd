import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const [SHOWS, HIDES] =
  Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];

/**
 * Where on the screen the keyboard begins, or Infinity without one. Unlike `KeyboardAvoidingView`, it also
 * knows of a keyboard that was up before it mounted.
 */
export function useKeyboardTop() {
  const [frame, setFrame] = useState(() => Keyboard.metrics());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOWS, (event) => setFrame(event.endCoordinates)),
      Keyboard.addListener(HIDES, () => setFrame(null)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // iOS reports 0 under "Prefer cross-fade transitions".
  return frame?.screenY || Infinity;
}
