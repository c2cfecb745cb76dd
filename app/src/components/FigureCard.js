import { makeStyles, useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { IconTint } from './IconTint';
import { Inline } from './Inline';
import { Text } from './Text';

/** Small cards side by side. With large text, figures go two to a line and tiles one. */
export const FigureRow = (props) => <Inline align="stretch" wrap={useTheme().largeText} {...props} />;

/** One card of a `FigureRow`: an icon, a figure and its label. With no `value` it is a centred tile. */
export function FigureCard({ icon, tone, value, label, style, ...props }) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const isTile = value === undefined;
  return (
    <Card {...props} style={[styles.card, isTile && styles.tile, style]}>
      {icon && <IconTint icon={icon} tone={tone} size={32} />}
      {!isTile && (
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.5}>
          {value}
        </Text>
      )}
      <Text
        variant={isTile ? 'label' : 'caption'}
        // Four to a line leave a word no room to grow.
        maxFontSizeMultiplier={largeText ? undefined : 1}
        style={isTile ? styles.tileLabel : styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: largeText ? '40%' : 0, padding: 10, gap: space.xs },
  tile: largeText
    ? { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: space.md }
    : { alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  tileLabel: largeText ? { flexShrink: 1 } : { fontSize: 13, textAlign: 'center' },
  label: { fontSize: 12, marginRight: -space.sm },
}));
