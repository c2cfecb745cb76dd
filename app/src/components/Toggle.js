import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Row } from './Row';

/** A row that is a switch, all of it, so that a gloved thumb cannot miss. Takes what `Row` takes. */
export function Toggle({ label, title = label, value, onChange, ...row }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Row
      {...row}
      title={title}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      end={track}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  on: { backgroundColor: colors.button, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onButton },
}));
