import Pdf from 'react-native-pdf';
import { makeStyles } from '../../hooks/useTheme';

/** A PDF `file` on the device. Pages scroll; a pinch or a double tap zooms. */
export function PdfView({ file, label, onError }) {
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      // A sheet of A1 is read on a phone.
      maxScale={16}
      accessibilityLabel={label}
      onError={onError}
      style={styles.view}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({ view: { flex: 1, backgroundColor: colors.track } }));
