import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, PanResponder, Platform } from 'react-native';

const STARTS_AT = 14;
const ENOUGH = 72;
const FLICK = 0.5;

/**
 * A sideways drag inside something that scrolls. `onSwipe` gets 1 for rightwards and -1 for leftwards.
 * Put `frame` on a view that stays, and `moving` on the Animated.View inside it.
 */
export function useSwipe(onSwipe) {
  const [shift] = useState(() => new Animated.Value(0));
  const [side, setSide] = useState(0);
  const latest = useRef(onSwipe);
  useEffect(() => {
    latest.current = onSwipe;
  });

  const { panHandlers } = useMemo(() => {
    const settle = () =>
      Animated.timing(shift, { toValue: 0, duration: 140, useNativeDriver: false }).start(() => setSide(0));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove(_event, { dx }) {
        shift.setValue(dx);
        setSide(dx < 0 ? -1 : 1);
      },
      onPanResponderRelease(_event, { dx, vx }) {
        settle();
        const isFlick = Math.abs(dx) > ENOUGH / 2 && vx * Math.sign(dx) > FLICK;
        if (Math.abs(dx) > ENOUGH || isFlick) latest.current(Math.sign(dx));
      },
      onPanResponderTerminate: settle,
    });
  }, [shift]);

  return {
    side,
    frame: { ...panHandlers, style: Platform.OS === 'web' && { touchAction: 'pan-y', userSelect: 'none' } },
    // A browser would take the end of a drag for a click on what was dragged.
    moving: {
      transform: [{ translateX: shift }],
      pointerEvents: side && Platform.OS === 'web' ? 'none' : 'auto',
    },
  };
}
