import { memberChanges } from '@portal/rules/production/inputs.js';
import { idsOf } from '@portal/rules/production/steps.js';
import { useTranslation } from 'react-i18next';
import { useMembersWrite } from '../../hooks/production/useMembers';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../libs/toast';
import { DateField } from '../form/DateField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';
import { someMembers } from './memberTexts';
import { PhaseField } from './PhaseField';

/** Sets one `field`, 'phase' or 'plannedShipDate', of many members. */
export function PlanSheet({ store, members, field, onDone, onClose }) {
  const { t } = useTranslation();
  const plan = useMembersWrite(store.project.id, 'plan');
  const shared = members.every((member) => member[field] === members[0][field]);
  const form = useForm({
    schema: memberChanges,
    defaultValues: { [field]: shared ? members[0][field] : null },
    async onSubmit(values) {
      await plan.mutateAsync({ memberIds: idsOf(members), [field]: values[field] });
      showToast(t('common.saved'));
      onClose();
      onDone?.();
    },
  });
  const hint = t('members.emptyClears');

  return (
    <Sheet
      title={t(field === 'phase' ? 'members.setPhase' : 'members.setDate')}
      subtitle={someMembers(members)}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      {field === 'phase' ? (
        <PhaseField form={form} members={store.members} hint={hint} submits />
      ) : (
        <DateField
          form={form}
          name={field}
          label={t('members.fields.plannedShipDate')}
          hint={hint}
          optional
        />
      )}
    </Sheet>
  );
}
