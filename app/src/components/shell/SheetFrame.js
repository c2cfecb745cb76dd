import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardTop } from '../../hooks/useKeyboardTop';
import { makeStyles } from '../../hooks/useTheme';

const Backdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

// A portal and not a Modal: iOS drops a modal that opens while another is closing, as after an action sheet.
export function SheetFrame({ onClose, heading, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const covered = Math.max(height - useKeyboardTop(), 0);
  const bottomInset = covered > 0 ? 0 : insets.bottom;

  // Before a field of the sheet's own takes the focus. Typing would otherwise go on behind the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  useBackButton(onClose);

  return (
    <Portal>
      <View
        testID="sheet"
        accessibilityViewIsModal
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[StyleSheet.absoluteFill, { paddingBottom: covered }]}
      >
        <View style={styles.area}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            topInset={insets.top + 24}
            onClose={onClose}
            backdropComponent={Backdrop}
            backgroundStyle={styles.panel}
            handleIndicatorStyle={styles.handle}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
            >
              {heading}
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer && <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>}
      </View>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  area: { flex: 1, overflow: 'hidden' },
  footer: { backgroundColor: colors.card },
  panel: { backgroundColor: colors.card, borderRadius: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: { width: 40, backgroundColor: colors.outline },
}));
