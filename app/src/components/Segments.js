import { useState } from 'react';
import { Animated, View } from 'react-native';
import { useSlide } from '../hooks/useSlide';
import { makeStyles } from '../hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A grey track with a sliding pill. `options` are `{value, label}`. */
export function Segments({ options, value, onChange, label, style }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const index = options.findIndex((option) => option.value === value);
  const slotWidth = width / options.length;
  const transform = useSlide(Math.max(index, 0), slotWidth);
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, style]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {index >= 0 && width > 0 && (
        <Animated.View style={[styles.pill, { width: slotWidth - 8, transform }]} />
      )}
      {options.map((option, at) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, index < 0 && at > 0 && styles.parted]}
        >
          <Text
            variant="label"
            align="center"
            maxFontSizeMultiplier={1.4}
            color={option.value === value ? 'accent' : 'neutral'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, shadows, space }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.track },
  pill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 4,
    borderRadius: 9,
    backgroundColor: colors.raised,
    boxShadow: shadows.card,
  },
  segment: { flex: 1, minHeight: size.target, justifyContent: 'center', padding: space.xs },
  // With nothing chosen there is no pill to show that these are separate choices.
  parted: { borderLeftWidth: 2, borderLeftColor: colors.card },
}));
