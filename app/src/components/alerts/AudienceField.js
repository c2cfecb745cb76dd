import { AUDIENCES, includesPartners } from '@portal/rules/common/audience.js';
import { Users } from 'lucide-react-native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAudienceChoices, useReach } from '../../hooks/alerts/useAudiences';
import { Banner } from '../Banner';
import { ChoiceField } from '../form/ChoiceField';

const NAMES = ['audience', 'departmentId', 'projectId', 'partnerCompanyId'];

const optionsOf = (items = []) => items.map(({ id, name }) => ({ value: id, label: name }));

/** Says how many people an audience reaches, once the server has counted them. */
export function Reach({ audience }) {
  const { t } = useTranslation();
  const count = useReach(audience);
  if (count === undefined) return null;
  if (count === 0) return <Banner tone="warning" message={t('alerts.audience.reachesNobody')} />;
  return <Banner icon={Users} message={t('alerts.audience.reaches', { count })} />;
}

/** Who a notice or an event is for: the form's `audience`, `departmentId`, `projectId` and `partnerCompanyId`. */
export function AudienceField({ form }) {
  const { t } = useTranslation();
  const { data: choices } = useAudienceChoices();
  const [audience, departmentId, projectId, partnerCompanyId] = useWatch({
    control: form.control,
    name: NAMES,
  });
  const clear = (name) => form.setValue(name, null, { shouldDirty: true });

  function dropWhatNoLongerFits(chosen) {
    if (chosen !== 'department') clear('departmentId');
    if (!includesPartners(chosen)) clear('partnerCompanyId');
  }

  return (
    <>
      <ChoiceField
        form={form}
        name="audience"
        label={t('alerts.audience.label')}
        options={AUDIENCES.map((value) => ({ value, label: t(`alerts.audience.${value}`) }))}
        onChange={dropWhatNoLongerFits}
      />
      {audience === 'department' && (
        <ChoiceField
          form={form}
          name="departmentId"
          label={t('alerts.audience.whichDepartment')}
          hint={t('alerts.audience.departmentHint')}
          options={optionsOf(choices?.departments)}
        />
      )}
      {!partnerCompanyId && Boolean(projectId || choices?.projects.length) && (
        <ChoiceField
          form={form}
          name="projectId"
          optional
          label={t('alerts.audience.onlyProject')}
          placeholder={t(projectId ? 'alerts.audience.oneProject' : 'alerts.audience.anyProject')}
          options={optionsOf(choices?.projects)}
        />
      )}
      {Boolean(partnerCompanyId || (audience === 'partners' && !projectId)) && (
        <ChoiceField
          form={form}
          name="partnerCompanyId"
          optional
          label={t('alerts.audience.onlyCompany')}
          placeholder={t('alerts.audience.anyCompany')}
          options={optionsOf(choices?.partnerCompanies)}
        />
      )}
      <Reach audience={{ audience, departmentId, projectId, partnerCompanyId }} />
    </>
  );
}
