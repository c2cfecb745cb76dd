import {
  PRESETS,
  grantableRoles,
  isCompanyAdmin,
  presetOf,
  presetsFor,
} from '@portal/rules/accounts/roles.js';
import { useTranslation } from 'react-i18next';
import { namedOptions, roleHint, roleName } from '../../helpers/accounts';
import { toggled } from '../../helpers/toggled';
import { useUnits } from '../../hooks/accounts/useOrganisation';
import { useSession } from '../../hooks/accounts/useSession';
import { useField } from '../../hooks/useField';
import { Chip } from '../Chip';
import { ChoiceField } from '../form/ChoiceField';
import { FieldFrame } from '../form/FieldFrame';
import { Inline } from '../Inline';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ProjectsField } from './ProjectsField';

/** The `roles`, `projectIds` and `administeredDepartmentIds` of a form about `person`. */
export function AccessFields({ form, person }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const departments = useUnits('departments');
  const { value: roles, onChange, error } = useField(form, 'roles');
  const { kind } = person;
  const reviews = roles.includes('signup.review');

  function changeRoles(next) {
    onChange(next);
    if (!isCompanyAdmin(user) || next.includes('signup.review') === reviews) return;
    // The role does nothing without a department, so it starts with the person's own.
    form.setValue(
      'administeredDepartmentIds',
      reviews ? [] : [form.getValues('departmentId') ?? person.departmentId],
    );
  }

  return (
    <>
      <FieldFrame label={t('accounts.access.preset')}>
        <Inline wrap style={{ rowGap: 0 }}>
          {presetsFor(kind).map((preset) => (
            <Chip
              key={preset}
              label={t(`accounts.presets.${preset}`)}
              selected={presetOf({ kind, roles }) === preset}
              onPress={() => changeRoles(PRESETS[preset])}
            />
          ))}
        </Inline>
      </FieldFrame>
      <ProjectsField form={form} partnerCompanyId={person.partnerCompanyId} />
      <FieldFrame
        label={t('accounts.access.roles')}
        error={error}
        hint={reviews && !isCompanyAdmin(user) && t('accounts.access.needsListing')}
      >
        <RowGroup>
          {grantableRoles(user, kind).map((role) => (
            <Row
              key={role}
              title={roleName(role)}
              subtitle={roleHint(role)}
              checked={roles.includes(role)}
              onPress={() => changeRoles(toggled(roles, role))}
            />
          ))}
        </RowGroup>
      </FieldFrame>
      {reviews && isCompanyAdmin(user) && (
        <ChoiceField
          multiple
          form={form}
          name="administeredDepartmentIds"
          label={t('accounts.access.adminOf')}
          query={departments}
          options={namedOptions(departments.data)}
        />
      )}
    </>
  );
}
