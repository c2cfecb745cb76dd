import { Truck } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { useExportActions } from '../../components/imports/useExportActions';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { LoadCard } from '../../components/shipments/LoadCard';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useProjects } from '../../hooks/production/useProjects';
import { onShelf, SHELVES, useAllShipments, useShipments } from '../../hooks/production/useShipments';

export default function ShipmentsScreen({ route, navigation }) {
  const projectId = route.params?.projectId;
  const [shelf, setShelf] = useState('upcoming');
  const shared = {
    shelf,
    onShelf: setShelf,
    onOpen: (load) => navigation.navigate('Shipment', { projectId: load.projectId, shipmentId: load.id }),
    planIn: (id) => navigation.navigate('LoadPicker', { projectId: id }),
  };
  return projectId ? <OfProject projectId={projectId} {...shared} /> : <OfAllProjects {...shared} />;
}

function OfProject({ projectId, planIn, ...list }) {
  const { store, loads = [] } = useShipments(projectId);
  const can = useProjectAbilities(store.project);
  const [, exporting] = useExportActions(store.project);
  return (
    <LoadList
      {...list}
      subtitle={store.project?.name}
      actions={exporting && loads.length > 0 ? [exporting] : []}
      query={store}
      loads={onShelf(loads, list.shelf)}
      onPlan={can.manageProduction && (() => planIn(projectId))}
    />
  );
}

function OfAllProjects({ planIn, ...list }) {
  const { t } = useTranslation();
  const { query, loads } = useAllShipments(list.shelf);
  const { manageProduction } = useAbilities();
  const projects = useProjects({ enabled: manageProduction }).data ?? [];
  const [choosing, setChoosing] = useState(false);
  const onPlan = manageProduction && projects.length > 0 && (() => setChoosing(true));
  return (
    <LoadList {...list} showProject subtitle={t('shipments.allProjects')} {...{ query, loads, onPlan }}>
      <ChoiceSheet
        visible={choosing}
        title={t('shipments.whichProject')}
        options={projects.map(({ id, name, code }) => ({ value: id, label: name, hint: code }))}
        onChange={planIn}
        onClose={() => setChoosing(false)}
      />
    </LoadList>
  );
}

function LoadList({
  subtitle,
  actions,
  query,
  loads,
  shelf,
  onShelf,
  showProject,
  onOpen,
  onPlan,
  children,
}) {
  const { t } = useTranslation();
  const options = Object.keys(SHELVES).map((value) => ({ value, label: t(`shipments.shelves.${value}`) }));
  return (
    <Screen
      scroll={false}
      title={t('projects.shipments')}
      subtitle={subtitle}
      actions={actions}
      top={<Segments label={t('projects.shipments')} options={options} value={shelf} onChange={onShelf} />}
      footer={onPlan && <Button title={t('shipments.plan')} onPress={onPlan} />}
    >
      <QueryList
        query={query}
        items={loads}
        renderItem={({ item }) => (
          <LoadCard load={item} showProject={showProject} onPress={() => onOpen(item)} />
        )}
        empty={{
          icon: Truck,
          title: t(`shipments.none.${shelf}`),
          message: t(`shipments.none.${shelf}Hint`),
        }}
      />
      {children}
    </Screen>
  );
}
