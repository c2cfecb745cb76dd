import { ScrollView } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Chip } from './Chip';

/** One scrolling line of chips that runs to the screen's edges: `options` with one `value`, or children. */
export function ChipBar({ options = [], value, onChange, children, style }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, style]}
      contentContainerStyle={styles.chips}
    >
      {options.map(({ value: option, ...chip }) => (
        <Chip key={String(option)} {...chip} selected={option === value} onPress={() => onChange(option)} />
      ))}
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
