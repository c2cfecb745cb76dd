import { CirclePause } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { Banner } from '../Banner';
import { Text } from '../Text';
import { takeOffHold } from './stageActions';

/** The recorded holds after the member's unsent changes. A person's new hold replaces the one before. */
function openHolds(member, recorded = []) {
  return (member.unsent ?? []).reduce((holds, line) => {
    if (line.kind === 'lifted')
      return holds.filter(({ id, cause }) =>
        line.holdIds ? !line.holdIds.includes(id) : line.cause && line.cause !== cause,
      );
    if (line.kind !== 'held') return holds;
    const added = { cause: line.details.cause, reason: line.reason, at: line.at };
    const isReplaced = ({ cause, reason }) =>
      cause === added.cause && (cause === 'person' || reason === added.reason);
    return [...holds.filter((hold) => !isReplaced(hold)), added];
  }, recorded);
}

/** One banner for each cause, since each is lifted by itself. */
export function MemberHolds({ store, member, record }) {
  const { t } = useTranslation();
  const can = useProjectAbilities(store.project);
  if (!member.held) return null;
  const holds = openHolds(member, record.data?.holds);
  const lift = (which) =>
    can.liftHolds
      ? { label: t('members.liftShort'), onPress: () => takeOffHold(store, [member], which) }
      : undefined;
  if (holds.length === 0)
    return <Banner tone="danger" icon={CirclePause} title={t('members.onHold')} action={lift()} />;

  // The hold of an inspection that is still queued has no id to be lifted by.
  const liftOne = (id, cause) =>
    cause === 'person' || id
      ? lift({ ...(cause === 'person' ? { cause } : { holdIds: [id] }), stillHeld: holds.length > 1 })
      : undefined;

  return holds.map(({ id, cause, reason, byName, at }) => (
    <Banner
      key={id ?? `${cause} ${reason}`}
      tone="danger"
      icon={CirclePause}
      title={joinParts(t('members.onHold'), cause !== 'person' && t(`members.causes.${cause}`))}
      message={reason}
      action={liftOne(id, cause)}
    >
      <Text variant="caption" color="danger">
        {joinParts(byName, formatDateTime(at))}
      </Text>
    </Banner>
  ));
}
