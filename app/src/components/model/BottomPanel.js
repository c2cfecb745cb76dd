import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../hooks/useTheme';
import { keepToastsAbove } from '../../libs/toast';

const TOAST_GAP = 8;

/** A sheet that leaves the picture live: it has no backdrop, and no drag of its own to compete with a turn. */
export function BottomPanel({ height, onHeight, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useFocusEffect(useCallback(() => keepToastsAbove(height + TOAST_GAP), [height]));
  return (
    <View
      style={[styles.panel, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  panel: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    maxHeight: '65%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { padding: space.lg, paddingTop: space.md, gap: space.sm },
}));
