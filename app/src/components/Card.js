import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Touchable } from './Touchable';

/** A white card, pressable when given `onPress`. `flush` leaves out the padding, for rows. */
export function Card({ flush = false, style, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;
  return <Frame {...props} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: 14, gap: space.sm },
  flush: { overflow: 'hidden' },
}));
