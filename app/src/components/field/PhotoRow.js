import { mayRemovePhoto } from '@portal/rules/field/photos.js';
import { Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useLocalPicture, useRemovePhoto } from '../../hooks/field/useRecords';
import { useStoredFile } from '../../hooks/useStoredFile';
import { makeStyles } from '../../hooks/useTheme';
import { showError } from '../../libs/toast';
import { currentUser } from '../../redux/store';
import { downloadFile } from '../../sync/downloads';
import { queuedFile } from '../../sync/outbox/outbox';
import { PictureViewer } from '../attachments/PictureViewer';
import { confirm } from '../dialogs';
import { IconButton } from '../IconButton';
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

function RemoveButton({ photo }) {
  const { t } = useTranslation();
  const removal = useRemovePhoto();
  async function remove() {
    const question = { title: t('field.removePhotoAsk'), message: t('field.removePhotoHint'), danger: true };
    if (await confirm({ ...question, confirmLabel: t('common.remove') }))
      await removal.mutateAsync(photo.id).catch(showError);
  }
  return <IconButton icon={Trash2} size={19} color="muted" label={t('field.removePhoto')} onPress={remove} />;
}

function SavedPhoto({ photo, title, withMark }) {
  const { projectId } = photo;
  const thumbnail = useStoredFile(photo.thumbnailKey, { projectId });
  const user = currentUser();
  const removable = user && !photo.inInspection && mayRemovePhoto(user, photo);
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
        after={removable ? <RemoveButton photo={photo} /> : undefined}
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
