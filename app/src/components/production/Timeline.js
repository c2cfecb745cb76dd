import { ChevronRight } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Dot } from '../Dot';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Events down a rail: `{key, tone, title, detail, reason, byline, onPress}`. */
export function Timeline({ events }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card role="list" style={styles.card}>
      {events.map(({ key, tone, title, detail, reason, byline, onPress }, at) => {
        const last = at === events.length - 1;
        const Body = onPress ? Touchable : View;
        return (
          <View key={key} role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <Dot tone={tone} size={11} />
              {!last && <View style={styles.line} />}
            </View>
            <Body style={[styles.body, !last && styles.spaced]} {...(onPress && { onPress })}>
              <View style={styles.texts}>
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
              {onPress && <ChevronRight size={18} color={colors.muted} />}
            </Body>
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
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
