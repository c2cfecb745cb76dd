import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';

/** A title with its `status` at the right. With large text the status drops below a title that needs the room. */
export function TitleLine({ status, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, style]}>
      <View style={styles.title}>{children}</View>
      {status}
    </View>
  );
}

const useStyles = makeStyles(({ largeText, space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: largeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
}));
