import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Dot } from '../Dot';
import { Text } from '../Text';

/** Events down a rail: `{key, tone, title, detail, reason, byline}`. */
export function Timeline({ events }) {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.card}>
      {events.map(({ key, tone, title, detail, reason, byline }, at) => {
        const last = at === events.length - 1;
        return (
          <View key={key} role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <Dot tone={tone} size={11} />
              {!last && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !last && styles.spaced]}>
              <Text variant="label">{title}</Text>
              {Boolean(detail) && (
                <Text variant="caption" color="text">
                  {detail}
                </Text>
              )}
              {Boolean(reason) && (
                <Text variant="caption" color="text">
                  “{reason}”
                </Text>
              )}
              {Boolean(byline) && <Text variant="caption">{byline}</Text>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: 0 },
  event: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', paddingTop: space.xs, gap: space.xs },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  texts: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
