import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

/** Rows in one card, under a small capital `label` and over a `note`. With no rows it shows nothing. */
export function RowGroup({ label, note, children, style }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.group, style]}>
      {Boolean(label) && (
        <Text variant="small" color="muted" heading style={styles.label}>
          {label}
        </Text>
      )}
      <Card flush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {Boolean(note) && (
        <Text variant="caption" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  group: { gap: space.sm },
  label: { marginTop: space.sm, marginLeft: space.xs, letterSpacing: 0.6, textTransform: 'uppercase' },
  note: { marginHorizontal: space.xs },
}));
