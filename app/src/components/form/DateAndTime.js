import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';

/** A `date` field with its `time` field beside it, or below it when text is large. */
export function DateAndTime({ date, time }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.date}>{date}</View>
      {time && <View style={styles.time}>{time}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space }) =>
  largeText
    ? { pair: { gap: space.md } }
    : { pair: { flexDirection: 'row', gap: space.sm }, date: { flex: 5 }, time: { flex: 4 } },
);
