import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS, MB } from '@portal/rules/common/files.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filesApi } from '../api/filesApi';
import { errorText } from '../helpers/errors';
import { newId } from '../libs/ids';
import { useField } from './useField';

/**
 * Sends files as they are added to a form's field, one at a time. The field holds `{key, name, contentType,
 * size}` for each, or `{localId, name}` until it is sent, so that the form cannot be saved without it.
 */
export function useAttachments(form, name) {
  const { t } = useTranslation();
  const field = useField(form, name);
  const [uploads, setUploads] = useState({});
  const [refusal, setRefusal] = useState(null);

  const held = () => form.getValues(name) ?? [];
  const note = (localId, state) =>
    setUploads((all) => ({ ...all, [localId]: { ...all[localId], ...state } }));

  async function send(localId, source) {
    if (!held().some((file) => file.localId === localId)) return;
    note(localId, { error: null, progress: 0 });
    try {
      const stored = await filesApi.upload(source, { onProgress: (progress) => note(localId, { progress }) });
      field.onChange(held().map((file) => (file.localId === localId ? stored : file)));
    } catch (error) {
      note(localId, { error: errorText(error) });
    }
  }

  async function add(sources) {
    const tooLarge = sources.filter((source) => source.size > MAX_ATTACHMENT_BYTES);
    const fitting = sources.filter((source) => !tooLarge.includes(source));
    const taken = fitting
      .slice(0, MAX_ATTACHMENTS - held().length)
      .map((source) => ({ localId: newId(), source }));
    const namesOf = (files) => files.map((file) => file.name).join(', ');
    const surplus = fitting.slice(taken.length);
    const reasons = [
      tooLarge.length > 0 &&
        t('attachments.tooLarge', { names: namesOf(tooLarge), limit: MAX_ATTACHMENT_BYTES / MB }),
      surplus.length > 0 && t('attachments.tooMany', { names: namesOf(surplus), limit: MAX_ATTACHMENTS }),
    ];
    setRefusal(reasons.filter(Boolean).join(' '));

    for (const { localId, source } of taken) note(localId, { source, progress: 0 });
    field.onChange([...held(), ...taken.map(({ localId, source }) => ({ localId, name: source.name }))]);
    for (const { localId, source } of taken) await send(localId, source);
  }

  function remove({ key, localId }) {
    setRefusal(null);
    field.onChange(held().filter((file) => (key ? file.key !== key : file.localId !== localId)));
  }

  // A restored draft can name a file whose sending was cut off.
  const withState = (file) =>
    file.key ? file : { ...file, ...(uploads[file.localId] ?? { error: t('attachments.lost') }) };

  return {
    files: (field.value ?? []).map(withState),
    error: refusal || field.error,
    add,
    remove,
    retry: ({ localId, source }) => send(localId, source),
  };
}
