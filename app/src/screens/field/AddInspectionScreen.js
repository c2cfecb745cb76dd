import { nameKey } from '@portal/rules/field/names.js';
import { inspectionInput, RESULTS } from '@portal/rules/field/schemas.js';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { PhotosField, photosInput } from '../../components/field/PhotosField';
import { ValuesField } from '../../components/field/ValuesField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftNote } from '../../components/form/DraftNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Inline } from '../../components/Inline';
import { LoadedScreen } from '../../components/LoadedScreen';
import { pieceName } from '../../components/production/memberTexts';
import { Screen } from '../../components/Screen';
import { useInspections } from '../../hooks/field/useRecords';
import { useMember } from '../../hooks/production/useMembers';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';
import { currentUser } from '../../redux/store';
import { queueInspection } from '../../sync/field/queueRecords';

const schema = inspectionInput.omit({ photoIds: true }).extend({ photos: photosInput });

/** Only a pass of the same item lifts a hold, so the member's earlier items are one tap away. */
function EarlierItems({ form, projectId, memberId }) {
  const { items } = useInspections(projectId, memberId);
  const names = [...new Map(items.map(({ item }) => [nameKey(item), item])).values()];
  if (names.length === 0) return null;
  const choose = (name) => form.setValue('item', name, { shouldDirty: true, shouldValidate: true });
  return (
    <Inline wrap>
      {names.map((name) => (
        <Chip key={name} label={name} onPress={() => choose(name)} />
      ))}
    </Inline>
  );
}

function InspectionForm({ store, member, navigation }) {
  const { t } = useTranslation();
  const params = { projectId: store.project.id, memberId: member.id };
  const form = useForm({
    schema,
    defaultValues: { memberId: member.id, item: '', result: null, values: [], remarks: '', photos: [] },
    draftKey: `inspection/${member.id}`,
    async onSubmit(values) {
      await queueInspection(store, values, pieceName(member));
      showToast(t('field.inspectionSaved'));
      navigation.popTo('Member', params);
    },
  });

  return (
    <Screen
      title={t('members.addInspection')}
      subtitle={pieceName(member)}
      footer={<SubmitButton form={form} />}
    >
      <DraftNote form={form} />
      <TextField form={form} name="item" label={t('field.item')} placeholder={t('field.itemExample')} />
      <EarlierItems form={form} {...params} />
      <ChoiceField
        segments
        form={form}
        name="result"
        label={t('field.result')}
        hint={t(currentUser()?.kind === 'partner' ? 'field.partnerResultHint' : 'field.resultHint')}
        options={RESULTS.map((value) => ({ value, label: t(`field.results.${value}`) }))}
      />
      <ValuesField form={form} />
      <TextField form={form} name="remarks" label={t('field.remarks')} optional multiline />
      <PhotosField form={form} optional />
    </Screen>
  );
}

export default function AddInspectionScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useMember(route.params.memberId, route.params.projectId);
  const { store } = query;
  return (
    <LoadedScreen query={store.data ? query : store} title={t('members.addInspection')}>
      {(member) => <InspectionForm store={store} member={member} navigation={navigation} />}
    </LoadedScreen>
  );
}
