import { Share2, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../hooks/useTheme';
import { shareFile } from '../../libs/shareFile';
import { showError } from '../../libs/toast';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Text } from '../Text';

/** Above a picture in full view: close, its name and place in the set, and share. */
export function PictureBar({ pictures, index, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const picture = pictures[index];
  return (
    <Inline style={[styles.bar, { paddingTop: top, marginLeft: left, marginRight: right }]}>
      <IconButton icon={X} color="onStrip" label={t('common.close')} onPress={onClose} />
      <Text variant="label" color="onStrip" align="center" numberOfLines={1} style={styles.name}>
        {pictures.length > 1 ? `${index + 1} / ${pictures.length} · ${picture.name}` : picture.name}
      </Text>
      <IconButton
        icon={Share2}
        color="onStrip"
        label={t('attachments.share')}
        onPress={() => shareFile(picture).catch(showError)}
      />
    </Inline>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { backgroundColor: colors.backdrop, paddingHorizontal: space.xs },
  name: { flex: 1 },
}));
