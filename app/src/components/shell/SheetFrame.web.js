import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { useWideWindow } from '../../hooks/useWideWindow';

// In a browser a sheet is a dialog: it holds the focus, closes on Escape, and is centred in a wide window.
export function SheetFrame({ label, onClose, heading, footer, children }) {
  const styles = useStyles();
  const wide = useWideWindow();
  return (
    <Modal transparent visible aria-label={label} onRequestClose={onClose}>
      <View style={[styles.area, wide && styles.centred]}>
        <View style={[StyleSheet.absoluteFill, styles.backdrop]} onClick={onClose} />
        <View style={[styles.panel, wide && styles.dialog]}>
          {heading}
          <ScrollView tabIndex={0} style={styles.content}>
            {children}
          </ScrollView>
          {footer}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space, shadows }) => ({
  area: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    paddingTop: space.md,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    animationKeyframes: { from: { transform: 'translateY(48px)' } },
    animationDuration: '160ms',
    animationTimingFunction: 'ease-out',
  },
  dialog: { borderBottomLeftRadius: 24, borderBottomRightRadius: 24 },
  content: { flexGrow: 0, outlineStyle: 'none' },
}));
