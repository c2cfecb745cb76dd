import { useCallback, useState } from 'react';
import { Image, Modal, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, useImageResolution } from 'react-native-zoom-toolkit';
import { makeStyles } from '../../hooks/useTheme';
import { GestureRoot } from '../shell/GestureRoot';
import { PictureBar } from './PictureBar';

function FittedPicture({ uri, name }) {
  const space = useWindowDimensions();
  const { resolution } = useImageResolution({ uri });
  const size = fitContainer(resolution ? resolution.width / resolution.height : 1, space);
  // Android would otherwise decode it at the size on screen, which blurs when zoomed.
  return <Image source={{ uri }} aria-label={name} resizeMode="contain" resizeMethod="scale" style={size} />;
}

/** `pictures` (`{uri, name, contentType}`) in full view from `index`, with pinch to zoom and swipe. */
export function PictureViewer({ pictures, index: first, onClose }) {
  const styles = useStyles();
  const [index, setIndex] = useState(first);
  const renderItem = useCallback((picture) => <FittedPicture {...picture} />, []);
  return (
    <Modal
      visible
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureRoot style={styles.page}>
        <Gallery
          data={pictures}
          initialIndex={first}
          windowSize={3}
          renderItem={renderItem}
          onIndexChange={setIndex}
        />
        <View style={styles.bar}>
          <PictureBar pictures={pictures} index={index} onClose={onClose} />
        </View>
      </GestureRoot>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.codeInk },
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
