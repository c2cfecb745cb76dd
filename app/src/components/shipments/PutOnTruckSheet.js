import { weightOf } from '@portal/rules/production/figures.js';
import { whyNotLoadable } from '@portal/rules/production/loading.js';
import { idsOf } from '@portal/rules/production/steps.js';
import { useNavigation } from '@react-navigation/native';
import i18next from 'i18next';
import { Plus, Truck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDay, formatWeight, joinParts } from '../../helpers/format';
import { onShelf, useShipments } from '../../hooks/production/useShipments';
import { showError, showToast } from '../../libs/toast';
import { changeLoad } from '../../sync/production/shipmentChanges';
import { Banner } from '../Banner';
import { loadName, someMembers } from '../production/memberTexts';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { cargoWarnings, excessText, tripOf, weightOfCapacity } from './shipmentTexts';

export const isFreeToPlan = (member) => !member.shipmentId && !whyNotLoadable(member);

/** Resolves to whether it was queued. */
export async function addToLoad(store, load, members) {
  try {
    const undo = await changeLoad(store, load, { add: members });
    showToast(i18next.t('shipments.putOn', { name: someMembers(members), load: loadName(load.loadNo) }), {
      undo,
    });
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}

/** Puts `members` on a load that has not left, or on a new one. Each load shows its weight with them. */
export function PutOnTruckSheet({ projectId, members, visible = true, onClose, onDone }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { store, loads = [] } = useShipments(projectId);
  const free = members.filter(isFreeToPlan);
  const weightKg = weightOf(free);
  const skipped = members.length - free.length;
  const warnings = [
    skipped > 0 && t('shipments.counts.taken', { count: skipped }),
    ...cargoWarnings(free),
  ].filter(Boolean);

  async function choose(load) {
    onClose();
    if (!load) navigate('ShipmentForm', { projectId, memberIds: idsOf(free) });
    if (!load || (await addToLoad(store, load, free))) onDone?.();
  }

  function rowOf(load) {
    const withThem = [load.totalWeightKg + weightKg, load.capacityKg];
    const excess = excessText(...withThem);
    return (
      <Row
        key={load.id}
        icon={Truck}
        title={joinParts(loadName(load.loadNo), formatDay(load.date))}
        subtitle={tripOf(load)}
        onPress={() => choose(load)}
      >
        <Text variant="caption" color={excess ? 'danger' : undefined}>
          {joinParts(t('shipments.withThese', { weight: weightOfCapacity(...withThem) }), excess)}
        </Text>
      </Row>
    );
  }

  return (
    <Sheet
      visible={visible}
      title={t('shipments.putOnTruck')}
      subtitle={free.length > 0 ? joinParts(someMembers(free), formatWeight(weightKg)) : undefined}
      onClose={onClose}
    >
      {warnings.length > 0 && <Banner tone="warning" message={warnings.join('\n')} />}
      {free.length > 0 && (
        <RowGroup>
          {onShelf(loads, 'upcoming').map(rowOf)}
          <Row icon={Plus} title={t('shipments.newLoad')} onPress={() => choose(null)} />
        </RowGroup>
      )}
    </Sheet>
  );
}
