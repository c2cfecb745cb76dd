import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accessSummary, affiliationOf, roleName } from '../../helpers/accounts';
import { joinParts } from '../../helpers/format';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Inline } from '../Inline';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { TitleLine } from '../TitleLine';

const TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  disabled: 'neutral',
  locked: 'danger',
  noPassword: 'info',
};

function stateOf({ status, lockedUntil, hasPassword }) {
  if (status !== 'active') return status;
  if (lockedUntil) return 'locked';
  return hasPassword === false ? 'noPassword' : undefined;
}

/** The state of a person or a request. An ordinary active account shows nothing. */
function StatePill({ of }) {
  const { t } = useTranslation();
  const state = stateOf(of);
  return state ? <Pill tone={TONES[state]} label={t(`accounts.states.${state}`)} /> : null;
}

export function PersonRow({ person, ...row }) {
  return (
    <Row
      start={<Avatar name={person.name} />}
      title={person.name}
      subtitle={joinParts(person.loginId, affiliationOf(person), accessSummary(person))}
      status={<StatePill of={person} />}
      {...row}
    />
  );
}

export function PersonCard({ person, children }) {
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={person.name} size={52} />
        <View style={{ flex: 1 }}>
          <TitleLine status={<StatePill of={person} />}>
            <Text variant="heading">{person.name}</Text>
          </TitleLine>
          <Text variant="caption">{joinParts(person.loginId, affiliationOf(person))}</Text>
        </View>
      </Inline>
      {children}
    </Card>
  );
}

/** A titled card of pills, or a line saying that there are none. */
export function PillSection({ title, labels, none, tone }) {
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {labels.length === 0 && <Text color="muted">{none}</Text>}
        {labels.length > 0 && (
          <Inline wrap>
            {labels.map((label, index) => (
              <Pill key={index} label={label} tone={tone} />
            ))}
          </Inline>
        )}
      </Card>
    </>
  );
}

export function RolesSection({ roles }) {
  const { t } = useTranslation();
  return (
    <PillSection
      title={t('accounts.access.roles')}
      labels={roles.map(roleName)}
      none={t('accounts.access.noRoles')}
      tone="accent"
    />
  );
}
