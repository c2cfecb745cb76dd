import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS, MB } from '@portal/rules/common/files.js';
import { Camera, Image as Picture, Paperclip, RotateCw, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { errorText } from '../../helpers/errors';
import { formatBytes } from '../../helpers/format';
import { useAttachments } from '../../hooks/useAttachments';
import { pickDocuments } from '../../libs/documentPicker';
import { pickPhotos, takePhoto } from '../../libs/photoPicker';
import { showToast } from '../../libs/toast';
import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Thumbnail } from './Thumbnail';

function AttachmentRow({ file, onRetry, onRemove }) {
  const { t } = useTranslation();
  const { key, name, size, error, source, progress } = file;
  const controls = (
    <>
      {Boolean(error && source) && (
        <IconButton icon={RotateCw} size={19} label={t('attachments.retry', { name })} onPress={onRetry} />
      )}
      <IconButton
        icon={X}
        size={19}
        color="muted"
        label={t('attachments.remove', { name })}
        onPress={onRemove}
      />
    </>
  );
  return (
    <Row start={<Thumbnail file={file} />} title={name} subtitle={key && formatBytes(size)} after={controls}>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!key && !error && <ProgressBar value={progress} label={t('attachments.sending', { name })} />}
    </Row>
  );
}

/** Photos and files, sent as they are added. Its value starts as a list of stored files; see `attachmentsInput`. */
export function AttachmentsField({ form, name, label }) {
  const { t } = useTranslation();
  const { files, error, add, remove, retry } = useAttachments(form, name);
  const room = MAX_ATTACHMENTS - files.length;

  function report(failure) {
    const settings = failure.code === 'camera_denied' && {
      label: t('attachments.settings'),
      onPress: () => Linking.openSettings(),
    };
    showToast(errorText(failure), { failed: true, action: settings });
  }

  const source = (icon, title, pick) => (
    <Button
      grow
      compact
      variant="neutral"
      icon={icon}
      title={title}
      disabled={room <= 0}
      onPress={() => form.waitFor(pick().then(add, report))}
    />
  );

  return (
    <FieldFrame
      optional
      label={label ?? t('attachments.label')}
      hint={t('attachments.limits', { files: MAX_ATTACHMENTS, limit: MAX_ATTACHMENT_BYTES / MB })}
      error={error}
    >
      <RowGroup>
        {files.map((file) => (
          <AttachmentRow
            key={file.key ?? file.localId}
            file={file}
            onRetry={() => retry(file)}
            onRemove={() => remove(file)}
          />
        ))}
      </RowGroup>
      <Inline wrap>
        {Platform.OS !== 'web' && source(Camera, t('attachments.camera'), takePhoto)}
        {source(Picture, t('attachments.photos'), () => pickPhotos({ limit: room }))}
        {source(Paperclip, t('attachments.files'), () => pickDocuments({ multiple: true }))}
      </Inline>
    </FieldFrame>
  );
}
