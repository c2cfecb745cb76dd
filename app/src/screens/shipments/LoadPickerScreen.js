import { weightOf } from '@portal/rules/production/figures.js';
import { isReadyToShip } from '@portal/rules/production/loading.js';
import { compareMarks } from '@portal/rules/production/marks.js';
import { idsOf } from '@portal/rules/production/steps.js';
import { PackageSearch } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/ChipBar';
import { MemberRow } from '../../components/production/MemberRow';
import { loadName, phaseName } from '../../components/production/memberTexts';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SectionTitle } from '../../components/SectionTitle';
import { Segments } from '../../components/Segments';
import { LoadWeight } from '../../components/shipments/LoadWeight';
import { addToLoad, isFreeToPlan } from '../../components/shipments/PutOnTruckSheet';
import { warningText } from '../../components/shipments/shipmentTexts';
import { useMemberSelection } from '../../hooks/production/useMemberList';
import { lastTripIn, useShipment } from '../../hooks/production/useShipments';
import { findMembers } from '../../sync/production/findMembers';

const SCOPES = { ready: isReadyToShip, all: isFreeToPlan };

/** Chooses the members of a new load, or more for the one of `shipmentId`, with the weight always in sight. */
export default function LoadPickerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId, shipmentId } = route.params;
  const { store, query } = useShipment(shipmentId, projectId);
  const { data: view } = store;
  const load = query.data;
  const selection = useMemberSelection(store);
  const [scope, setScope] = useState('ready');
  const [search, setSearch] = useState('');
  const [phase, setPhase] = useState('');

  const free = useMemo(() => view?.members.filter(isFreeToPlan) ?? [], [view]);
  const phases = useMemo(
    () => [...new Set(free.map((member) => member.phase))].filter(Boolean).sort(compareMarks),
    [free],
  );
  const found = useMemo(
    () => (view ? findMembers(view, { search, phase }).filter(SCOPES[scope]) : []),
    [view, search, phase, scope],
  );
  const chosen = selection.members.filter(isFreeToPlan);
  const allTicked = found.every(selection.has);

  async function finish() {
    if (!shipmentId) navigation.navigate('ShipmentForm', { projectId, memberIds: idsOf(chosen) });
    else if (await addToLoad(store, load, chosen)) navigation.goBack();
  }

  const header = view && (
    <>
      <Segments
        label={t('shipments.members')}
        options={Object.keys(SCOPES).map((value) => ({ value, label: t(`shipments.picker.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <SearchBox placeholder={t('members.search')} value={search} onChangeText={setSearch} />
      {phases.length > 1 && (
        <ChipBar
          options={[
            { value: '', label: t('shipments.picker.allPhases') },
            ...phases.map((value) => ({ value, label: phaseName(value) })),
          ]}
          value={phase}
          onChange={setPhase}
        />
      )}
      {found.length > 0 && (
        <SectionTitle
          title={t('members.count', { count: found.length })}
          link={{
            label: t(allTicked ? 'members.selectNone' : 'members.selectAll'),
            onPress: () => selection.select(found, !allTicked),
          }}
        />
      )}
    </>
  );

  const footer = view && (
    <>
      <LoadWeight
        label={t('shipments.picker.chosen', { count: chosen.length })}
        weightKg={weightOf(chosen) + (load?.totalWeightKg ?? 0)}
        capacityKg={(load ?? lastTripIn(view)).capacityKg}
      />
      <Button
        title={t(shipmentId ? 'shipments.picker.add' : 'shipments.picker.next')}
        disabled={Boolean(shipmentId) && (!load || chosen.length === 0)}
        onPress={finish}
      />
    </>
  );

  const isNarrow = scope === 'ready' && free.length > 0;
  return (
    <Screen
      scroll={false}
      title={t(shipmentId ? 'shipments.addMembers' : 'shipments.plan')}
      subtitle={load ? loadName(load.loadNo) : view?.project.name}
      footer={footer}
    >
      <QueryList
        grouped
        query={store}
        items={found}
        header={header}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            warning={warningText(item)}
            checked={selection.has(item)}
            onPress={() => selection.select([item], !selection.has(item))}
          />
        )}
        empty={{
          compact: true,
          icon: PackageSearch,
          title: t(search || phase || !isNarrow ? 'members.noMatches' : 'shipments.picker.noneReady'),
          message: isNarrow ? t('shipments.picker.readyHint') : undefined,
          action: isNarrow
            ? { label: t('shipments.picker.showAll'), onPress: () => setScope('all') }
            : undefined,
        }}
      />
    </Screen>
  );
}
