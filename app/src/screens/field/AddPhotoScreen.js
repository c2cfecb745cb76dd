import { photoInput } from '@portal/rules/field/schemas.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotosField, photosInput } from '../../components/field/PhotosField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { LoadedScreen } from '../../components/LoadedScreen';
import { pieceName } from '../../components/production/memberTexts';
import { Screen } from '../../components/Screen';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';
import { queuePhotos } from '../../sync/field/queueRecords';

const schema = photoInput.extend({ photos: photosInput.min(1, 'photo_needed') });

function MemberField({ form, members }) {
  const { t } = useTranslation();
  const options = useMemo(
    () => members.map((member) => ({ value: member.id, label: pieceName(member), hint: member.profile })),
    [members],
  );
  return (
    <ChoiceField
      form={form}
      name="memberId"
      label={t('members.one')}
      placeholder={t('field.wholeProject')}
      optional
      options={options}
    />
  );
}

function PhotoForm({ store, memberId = null, navigation }) {
  const { t } = useTranslation();
  const { project } = store;
  const nameOf = (id) => (store.byId(id) ? pieceName(store.byId(id)) : project.name);
  const form = useForm({
    schema,
    defaultValues: { projectId: project.id, memberId, caption: '', photos: [] },
    draftKey: `photo/${memberId ?? project.id}`,
    async onSubmit(values) {
      await queuePhotos(values, nameOf(values.memberId));
      showToast(t('field.photosSaved', { count: values.photos.length }));
      if (memberId) navigation.popTo('Member', { projectId: project.id, memberId });
      else navigation.popTo('Photos', { projectId: project.id });
    },
  });

  return (
    <Screen title={t('members.addPhoto')} subtitle={nameOf(memberId)} footer={<SubmitButton form={form} />}>
      <DraftNote form={form} />
      <PhotosField form={form} />
      <TextField form={form} name="caption" label={t('field.caption')} optional />
      {!memberId && <MemberField form={form} members={store.members} />}
    </Screen>
  );
}

export default function AddPhotoScreen({ route, navigation }) {
  const { t } = useTranslation();
  const store = useProjectStore(route.params.projectId);
  return (
    <LoadedScreen query={store} title={t('members.addPhoto')}>
      {() => <PhotoForm store={store} memberId={route.params.memberId} navigation={navigation} />}
    </LoadedScreen>
  );
}
