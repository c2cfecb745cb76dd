import { Download } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '../../helpers/format';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { shareFile } from '../../libs/shareFile';
import { showError } from '../../libs/toast';
import { downloadedFile, downloadFile } from '../../sync/downloads';
import { Inline } from '../Inline';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { PictureViewer } from './PictureViewer';
import { hasThumbnail, isPicture, Thumbnail } from './Thumbnail';

/** Stored `files`: pictures as thumbnails that open in full view, the rest as rows that open or save. */
export function AttachmentList({ files, projectId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [viewing, setViewing] = useState(null);
  const [opening, setOpening] = useState(null);
  if (files.length === 0) return null;

  async function open(file) {
    const onProgress = (progress) => setOpening({ key: file.key, progress });
    try {
      onProgress(0);
      const local = await downloadFile(file.key, { projectId, onProgress });
      if (!isPicture(file)) return await shareFile(local);
      const held = await Promise.all(
        files.filter(isPicture).map(({ key }) => downloadedFile(key, { projectId })),
      );
      const pictures = held.filter(Boolean);
      setViewing({ pictures, index: pictures.findIndex(({ uri }) => uri === local.uri) });
    } catch (error) {
      showError(error);
    } finally {
      setOpening(null);
    }
  }

  const pictures = files.filter(hasThumbnail);
  const tile = [styles.wide, styles.half][pictures.length - 1] ?? styles.third;
  return (
    <View style={styles.list}>
      {pictures.length > 0 && (
        <Inline wrap>
          {pictures.map((file) => (
            <Touchable
              key={file.key}
              label={t('attachments.view', { name: file.name })}
              onPress={() => open(file)}
              style={tile}
            >
              <Thumbnail file={file} projectId={projectId} style={styles.picture} />
            </Touchable>
          ))}
        </Inline>
      )}
      <RowGroup>
        {files
          .filter((file) => !hasThumbnail(file))
          .map((file) => {
            const busy = opening?.key === file.key;
            return (
              <Row
                key={file.key}
                start={<Thumbnail file={file} projectId={projectId} />}
                title={file.name}
                subtitle={busy ? `${Math.floor(opening.progress * 100)}%` : formatBytes(file.size)}
                end={busy ? <Spinner /> : <Download size={19} color={colors.muted} />}
                onPress={() => busy || open(file)}
              />
            );
          })}
      </RowGroup>
      {viewing && <PictureViewer {...viewing} onClose={() => setViewing(null)} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  list: { gap: space.sm },
  wide: { width: '100%', aspectRatio: 3 / 2 },
  half: { flex: 1, aspectRatio: 1 },
  third: { width: '31.4%', aspectRatio: 1 },
  picture: { width: '100%', height: '100%', backgroundColor: colors.track },
}));
