import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Text } from './Text';

/** A red count. Zero shows nothing. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="small"
        color="onButton"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
  count: { fontSize: 11, fontWeight: '700' },
}));
