import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** Children side by side. `spread` pushes them apart, and `wrap` lets them take more lines. */
export function Inline({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) {
  const layout = {
    flexDirection: 'row',
    alignItems: align,
    gap: useTheme().space[gap],
    justifyContent: spread ? 'space-between' : 'flex-start',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <View {...props} style={[layout, style]} />;
}
