import { memberInput } from '@portal/rules/production/inputs.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { DraftNote } from '../../components/form/DraftNote';
import { NumberField } from '../../components/form/NumberField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { pieceName, someMembers } from '../../components/production/memberTexts';
import { PhaseField } from '../../components/production/PhaseField';
import { QueryState, Unavailable } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useSaveMember } from '../../hooks/production/useMembers';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';

const BLANK = { mark: '', weightKg: null, drawingNo: '', profile: null, phase: null, plannedShipDate: null };
const AS_TYPED = { autoCapitalize: 'characters', autoCorrect: false };

const valuesOf = (member) => Object.fromEntries(Object.keys(BLANK).map((name) => [name, member[name]]));

function MemberForm({ store, member, title, navigation }) {
  const { t } = useTranslation();
  const save = useSaveMember(store.project.id, member?.id);
  const [opened] = useState(member ? valuesOf(member) : BLANK);
  const form = useForm({
    schema: memberInput,
    defaultValues: { ...opened, quantity: 1 },
    draftKey: `member-${member?.id ?? store.project.id}`,
    async onSubmit(values) {
      // Only what was changed here, so that someone else's edit of another field stands.
      const edits = Object.keys(BLANK).filter((name) => values[name] !== opened[name]);
      const answer = await save.mutateAsync(
        member ? Object.fromEntries(edits.map((name) => [name, values[name]])) : values,
      );
      showToast(member ? t('common.saved') : t('members.addedToast', { name: someMembers(answer.items) }));
      navigation.goBack();
    },
  });
  const field = (name) => ({ form, name, label: t(`members.fields.${name}`) });
  const count = member ? 0 : store.byMark(form.watch('mark').trim()).length;

  return (
    <Screen
      title={title}
      subtitle={member ? pieceName(member) : store.project.name}
      footer={<SubmitButton form={form} />}
    >
      <DraftNote form={form} />
      <TextField
        {...field('mark')}
        {...AS_TYPED}
        hint={count > 0 ? t('members.markExists', { count }) : undefined}
      />
      {!member && <NumberField {...field('quantity')} whole />}
      <NumberField {...field('weightKg')} unit="kg" hint={t('members.weightHint')} />
      <TextField {...field('drawingNo')} {...AS_TYPED} optional />
      <TextField {...field('profile')} {...AS_TYPED} optional />
      <PhaseField form={form} members={store.members} />
      <DateField {...field('plannedShipDate')} optional />
    </Screen>
  );
}

export default function MemberFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId, memberId } = route.params;
  const store = useProjectStore(projectId);
  const member = memberId && store.byId?.(memberId);
  const title = t(memberId ? 'members.edit' : 'members.add');
  if (memberId ? member : store.data) return <MemberForm {...{ store, member, title, navigation }} />;
  return (
    <Screen title={title}>
      <QueryState query={store}>
        <Unavailable />
      </QueryState>
    </Screen>
  );
}
