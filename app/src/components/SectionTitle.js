import { makeStyles, useTheme } from '../hooks/useTheme';
import { Inline } from './Inline';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A section's heading, with an optional `link: {label, onPress}` at its right. */
export function SectionTitle({ title, link, style }) {
  const styles = useStyles();
  return (
    <Inline spread wrap={useTheme().largeText} style={[styles.row, style]}>
      <Text variant="strong" heading style={styles.title}>
        {title}
      </Text>
      {link && (
        <Touchable onPress={() => link.onPress()} style={styles.link}>
          <Text variant="label" color="accent">
            {link.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const useStyles = makeStyles(({ largeText, size, space }) => ({
  row: {
    minHeight: size.target,
    rowGap: 0,
    marginTop: largeText ? 0 : -space.xs,
    marginBottom: largeText ? -space.xs : -10,
    zIndex: 1,
  },
  title: { flexShrink: 1 },
  link: { minHeight: size.target, minWidth: size.target, alignItems: 'flex-end', justifyContent: 'center' },
}));
