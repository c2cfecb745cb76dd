import i18next from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorText } from '../helpers/errors';

let bottomOffset;

/** For a panel taller than the usual bars. Returns the function that lets toasts down again. */
export function keepToastsAbove(height) {
  bottomOffset = height;
  return () => (bottomOffset = undefined);
}

/** A short confirmation. `undo` adds an Undo button; `action: {label, onPress}` any other. */
export function showToast(text, { undo, action, failed = false } = {}) {
  const button = undo ? { label: i18next.t('common.undo'), onPress: undo } : action;
  Toast.show({
    type: 'message',
    text1: text,
    bottomOffset,
    props: { button, failed },
    visibilityTime: button || failed ? 7000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export const showError = (error) => showToast(errorText(error), { failed: true });
