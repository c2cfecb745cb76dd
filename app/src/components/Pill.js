import { View } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Text } from './Text';

/** A status: dark text on a pale tint of its tone. */
export function Pill({ label, tone = 'neutral', icon: Icon, style }) {
  const styles = useStyles();
  const { text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {Icon && <Icon size={13} color={text} />}
      <Text variant="small" color={text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
}));
