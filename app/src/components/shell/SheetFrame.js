import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../hooks/useTheme';

const Backdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

// A portal and not a Modal: iOS drops a modal that opens while another is closing, as after an action sheet.
export function SheetFrame({ onClose, heading, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" accessibilityViewIsModal style={StyleSheet.absoluteFill}>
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
              contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
            >
              {heading}
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer && <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  area: { flex: 1, overflow: 'hidden' },
  footer: { backgroundColor: colors.card },
  panel: { backgroundColor: colors.card, borderRadius: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: { width: 40, backgroundColor: colors.outline },
}));
