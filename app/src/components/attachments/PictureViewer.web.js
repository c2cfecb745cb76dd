import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { PictureBar } from './PictureBar';

/** The browser does its own pinch zoom. */
export function PictureViewer({ pictures, index: first, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(first);
  const step = (by) => () => setIndex((index + by + pictures.length) % pictures.length);
  const { uri, name } = pictures[index];
  return (
    <Modal visible aria-label={name} onRequestClose={onClose}>
      <View style={styles.page}>
        <PictureBar pictures={pictures} index={index} onClose={onClose} />
        <Image source={{ uri }} resizeMode="contain" aria-label={name} style={styles.picture} />
        {pictures.length > 1 && (
          <Inline gap="xl" style={styles.steps}>
            <IconButton floating icon={ChevronLeft} label={t('attachments.previous')} onPress={step(-1)} />
            <IconButton floating icon={ChevronRight} label={t('attachments.next')} onPress={step(1)} />
          </Inline>
        )}
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.codeInk },
  picture: { flex: 1 },
  steps: { alignSelf: 'center', padding: space.lg },
}));
