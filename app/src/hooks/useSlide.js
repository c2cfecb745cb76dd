import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

/** A transform that springs a pill to slot `index`, where each slot is `slotWidth` wide. */
export function useSlide(index, slotWidth) {
  const [position] = useState(() => new Animated.Value(index));
  useEffect(() => {
    const spring = Animated.spring(position, {
      toValue: index,
      stiffness: 260,
      damping: 26,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return spring.stop;
  }, [index, position]);
  return [{ translateX: Animated.multiply(position, slotWidth) }];
}
