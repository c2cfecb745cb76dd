import ImageViewing from 'react-native-image-viewing';
import { PictureBar } from './PictureBar';

/** `pictures` (`{uri, name, contentType}`) in full view from `index`, with pinch to zoom and swipe. */
export function PictureViewer({ pictures, index, onClose }) {
  return (
    <ImageViewing
      visible
      images={pictures.map(({ uri }) => ({ uri }))}
      imageIndex={index}
      onRequestClose={onClose}
      HeaderComponent={({ imageIndex }) => (
        <PictureBar pictures={pictures} index={imageIndex} onClose={onClose} />
      )}
    />
  );
}
