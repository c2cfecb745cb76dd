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
              contentContainerStyle={{ paddingBottom: insets.bottom }}
            >
              {heading}
              {children}
              {footer}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  area: { flex: 1 },
  panel: { backgroundColor: colors.card, borderRadius: 24 },
  handle: { width: 40, backgroundColor: colors.outline },
}));
