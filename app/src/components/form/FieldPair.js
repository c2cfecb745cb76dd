import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';

/** Two fields side by side, such as a day and its hour. With large text the second goes below. */
export function FieldPair({ first, second }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.first}>{first}</View>
      {second && <View style={styles.second}>{second}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space }) =>
  largeText
    ? { pair: { gap: space.md } }
    : { pair: { flexDirection: 'row', gap: space.sm }, first: { flex: 5 }, second: { flex: 4 } },
);
