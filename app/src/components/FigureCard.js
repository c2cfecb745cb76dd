import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { IconTint } from './IconTint';
import { Text } from './Text';

/** One of a row of small cards: an icon, a figure and its label. With no `value` it is a centred tile. */
export function FigureCard({ icon, tone, value, label, style, ...props }) {
  const styles = useStyles();
  const isTile = value === undefined;
  return (
    <Card {...props} style={[styles.card, isTile && styles.tile, style]}>
      {icon && <IconTint icon={icon} tone={tone} size={32} />}
      {!isTile && (
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      )}
      <Text
        variant={isTile ? 'label' : 'caption'}
        numberOfLines={2}
        style={isTile ? styles.centred : styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flex: 1, padding: 10, gap: space.xs },
  tile: { alignItems: 'center', gap: space.sm },
  centred: { textAlign: 'center' },
  label: { fontSize: 12, marginRight: -space.sm },
}));
