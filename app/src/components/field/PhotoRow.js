import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useLocalPicture } from '../../hooks/field/useRecords';
import { useStoredFile } from '../../hooks/useStoredFile';
import { makeStyles } from '../../hooks/useTheme';
import { showError } from '../../libs/toast';
import { downloadFile } from '../../sync/downloads';
import { queuedFile } from '../../sync/outbox/outbox';
import { PictureViewer } from '../attachments/PictureViewer';
import { Row } from '../Row';
import { Spinner } from '../Spinner';
import { QueuedState } from './QueuedState';

export function PhotoSquare({ uri }) {
  const styles = useStyles();
  return (
    <Image
      source={uri ? { uri } : undefined}
      resizeMethod="resize"
      style={styles.square}
      alt=""
      aria-hidden
    />
  );
}

function QueuedPhoto({ photo: { entry, takenAt }, title }) {
  const uri = useLocalPicture(entry.id, () => queuedFile(entry));
  return (
    <Row start={<PhotoSquare uri={uri} />} title={title} subtitle={formatDateTime(takenAt)}>
      <QueuedState entry={entry} />
    </Row>
  );
}

function SavedPhoto({ photo, title, withMark }) {
  const { projectId } = photo;
  const thumbnail = useStoredFile(photo.thumbnailKey, { projectId });
  const [opening, setOpening] = useState(false);
  const [picture, setPicture] = useState(null);

  async function open() {
    setOpening(true);
    await downloadFile(photo.fileKey, { projectId }).then(setPicture, showError);
    setOpening(false);
  }
  return (
    <>
      <Row
        start={<PhotoSquare uri={thumbnail.data?.uri} />}
        title={title}
        subtitle={joinParts(withMark && photo.mark, photo.uploadedByName, formatDateTime(photo.takenAt))}
        end={opening ? <Spinner /> : undefined}
        onPress={open}
      />
      {picture && <PictureViewer pictures={[picture]} index={0} onClose={() => setPicture(null)} />}
    </>
  );
}

/** A saved photo, which opens in full view, or a queued one with its state. */
export function PhotoRow({ photo, withMark }) {
  const { t } = useTranslation();
  const Kind = photo.entry ? QueuedPhoto : SavedPhoto;
  return <Kind key={photo.id} photo={photo} title={photo.caption || t('field.photo')} withMark={withMark} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  square: { width: 64, height: 64, borderRadius: radius.md, backgroundColor: colors.track },
}));
