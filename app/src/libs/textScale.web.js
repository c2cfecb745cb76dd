import { StyleSheet } from 'react-native';

const USUAL_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const useTextScale = () => scale;

/** Sizes in points ignore the browser's text size, so it is applied here as a phone would, up to `limit`. */
export function enlarged(style, limit) {
  const factor = Math.min(scale, limit);
  if (!(factor > 1)) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
