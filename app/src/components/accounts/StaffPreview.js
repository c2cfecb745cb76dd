import { STAFF_FIELDS } from '@portal/rules/accounts/staffList.js';
import { useTranslation } from 'react-i18next';
import { formatNumber, joinParts } from '../../helpers/format';
import { FigureCard, FigureRow } from '../FigureCard';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ColumnPreview } from '../tables/ColumnPreview';
import { Remarks } from '../tables/Remarks';
import { RowProblems } from '../tables/RowProblems';
import { PillSection } from './PersonParts';

function ListedPerson({ person: { loginId, name, formerName, department, partnerCompany, preset } }) {
  const { t } = useTranslation();
  const isNew = formerName === null;
  const note = isNew
    ? t(`accounts.presets.${preset}`)
    : formerName !== name && t('accounts.staff.was', { name: formerName });
  return (
    <Row
      title={name}
      subtitle={joinParts(loginId, partnerCompany, department, note)}
      status={
        isNew ? (
          <Pill tone="success" label={t('accounts.staff.added')} />
        ) : (
          <Pill tone="info" label={t('accounts.staff.changed')} />
        )
      }
    />
  );
}

/** What a staff list would do. `children` stand between its columns and its people. */
export function StaffPreview({ preview, choices, onChoose, children }) {
  const { t } = useTranslation();
  const { summary, people, newDepartments, newPartnerCompanies } = preview;
  const unlisted = summary.added + summary.changed - people.length;
  const fields = STAFF_FIELDS.map(({ key }) => ({ key, label: t(`accounts.staff.fields.${key}`) }));
  return (
    <>
      <FigureRow>
        {['added', 'changed', 'unchanged'].map((name) => (
          <FigureCard key={name} value={formatNumber(summary[name])} label={t(`accounts.staff.${name}`)} />
        ))}
      </FigureRow>
      <RowProblems problems={preview.problems} problemCount={preview.problemCount} />
      <Remarks remarks={preview.warnings} />
      <ColumnPreview layout={preview.layout} fields={fields} choices={choices} onChange={onChoose} />
      {newDepartments.length > 0 && (
        <PillSection title={t('accounts.staff.newDepartments')} labels={newDepartments.slice(0, 100)} />
      )}
      {newPartnerCompanies.length > 0 && (
        <PillSection title={t('accounts.staff.newCompanies')} labels={newPartnerCompanies.slice(0, 100)} />
      )}
      {children}
      <RowGroup
        label={t('accounts.people.title')}
        note={unlisted > 0 && t('accounts.staff.more', { count: unlisted })}
      >
        {people.map((person) => (
          <ListedPerson key={person.loginId} person={person} />
        ))}
      </RowGroup>
    </>
  );
}
