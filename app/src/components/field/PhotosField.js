import { MAX_ATTACHMENTS } from '@portal/rules/common/files.js';
import { Camera, Image as Picture, X } from 'lucide-react-native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';
import { useLocalPicture } from '../../hooks/field/useRecords';
import { useField } from '../../hooks/useField';
import { interruptedPhotos, isLibraryDenied, pickPhotos, takePhoto } from '../../libs/photoPicker';
import { showError } from '../../libs/toast';
import { dropDraftPhotos, keepDraftPhotos, openDraftPhoto } from '../../sync/field/draftPhotos';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { PhotoSquare } from './PhotoRow';

export const photosInput = z.array(z.looseObject({})).max(MAX_ATTACHMENTS);

function DraftPhoto({ photo, name, onRemove }) {
  const { t } = useTranslation();
  const uri = useLocalPicture(photo.id, () => openDraftPhoto(photo));
  const label = t('attachments.remove', { name });
  return (
    <Row
      start={<PhotoSquare uri={uri} />}
      title={name}
      after={<IconButton icon={X} color="muted" label={label} onPress={onRemove} />}
    />
  );
}

/** The form's `photos`, from the camera or the gallery. They stay on the device until the form is saved. */
export function PhotosField({ form, optional }) {
  const { t } = useTranslation();
  const { value: photos, onChange, error } = useField(form, 'photos');
  const [denied, setDenied] = useState({});
  const [busy, setBusy] = useState(null);
  const [interrupted, setInterrupted] = useState([]);
  const room = MAX_ATTACHMENTS - photos.length;

  useEffect(() => {
    isLibraryDenied().then((library) => setDenied((was) => ({ ...was, library })), showError);
    interruptedPhotos().then(setInterrupted, showError);
  }, []);

  // Whether one was removed or the whole draft discarded, its file goes too.
  const before = useRef(photos);
  useEffect(() => {
    dropDraftPhotos(before.current.filter(({ id }) => !photos.some((photo) => photo.id === id)));
    before.current = photos;
  }, [photos]);

  async function add(title, pick) {
    setBusy(title);
    try {
      const picked = await pick();
      if (picked.length > room) showError({ code: 'too_many_files', details: { limit: MAX_ATTACHMENTS } });
      const kept = await keepDraftPhotos(picked.slice(0, room));
      onChange([...form.getValues('photos'), ...kept]);
    } catch (failure) {
      if (failure.code === 'camera_denied') setDenied((was) => ({ ...was, camera: true }));
      else showError(failure);
    }
    setBusy(null);
  }

  const source = (icon, title, pick) => (
    <Button
      grow
      variant="secondary"
      icon={icon}
      title={title}
      loading={busy === title}
      disabled={room <= 0 || Boolean(busy)}
      onPress={() => form.waitFor(add(title, pick))}
    />
  );
  // Offered and not added, since they may have been meant for another member.
  const recover = {
    label: t('field.addInterrupted'),
    onPress() {
      setInterrupted([]);
      form.waitFor(add(t('attachments.camera'), () => interrupted));
    },
  };
  const settings = { label: t('attachments.settings'), onPress: () => Linking.openSettings() };

  return (
    <FieldFrame
      label={t('field.photos')}
      optional={optional}
      hint={t('field.photoLimit', { limit: MAX_ATTACHMENTS })}
      error={error}
    >
      {denied.camera && <Banner tone="warning" message={t('errors.camera_denied')} action={settings} />}
      {denied.library && <Banner message={t('field.libraryDenied')} action={settings} />}
      {interrupted.length > 0 && (
        <Banner message={t('field.interrupted', { count: interrupted.length })} action={recover} />
      )}
      <RowGroup>
        {photos.map((photo, place) => (
          <DraftPhoto
            key={photo.id}
            photo={photo}
            name={t('field.photoNumber', { number: place + 1 })}
            onRemove={() => onChange(photos.filter(({ id }) => id !== photo.id))}
          />
        ))}
      </RowGroup>
      <Inline>
        {source(Camera, t('attachments.camera'), takePhoto)}
        {!denied.library && source(Picture, t('field.gallery'), () => pickPhotos({ limit: room }))}
      </Inline>
    </FieldFrame>
  );
}
