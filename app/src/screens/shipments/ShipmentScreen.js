import { hasLeft } from '@portal/rules/production/loading.js';
import { useNavigation } from '@react-navigation/native';
import {
  Ellipsis,
  FileText,
  Flag,
  History,
  Plus,
  Printer,
  QrCode,
  ScanLine,
  Truck,
} from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showActions } from '../../components/dialogs';
import { LoadedScreen } from '../../components/LoadedScreen';
import { MemberRow } from '../../components/production/MemberRow';
import { loadName, weightText } from '../../components/production/memberTexts';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { LoadCard } from '../../components/shipments/LoadCard';
import { LoadHistory } from '../../components/shipments/LoadHistory';
import { printDeliveryNote, printLabels } from '../../components/shipments/printing';
import { warningText } from '../../components/shipments/shipmentTexts';
import { useLoadActions } from '../../components/shipments/useLoadActions';
import { formatTime, joinParts } from '../../helpers/format';
import { useShipment } from '../../hooks/production/useShipments';
import { useMakeTodo } from '../../hooks/schedule/useMakeTodo';

export default function ShipmentScreen({ route }) {
  const { t } = useTranslation();
  const { store, query } = useShipment(route.params.shipmentId, route.params.projectId);
  return (
    <LoadedScreen query={query} title={t('shipments.one')}>
      {(load) => <Load store={store} load={load} />}
    </LoadedScreen>
  );
}

function Load({ store, load }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const actions = useLoadActions(store, load);
  const [showsHistory, setShowsHistory] = useState(false);
  const { project } = store;
  const { members, scannedCount: scanned } = load;
  const place = { projectId: project.id, shipmentId: load.id };
  const title = loadName(load.loadNo);
  const makeTodo = useMakeTodo({
    path: `/projects/${project.id}/shipments/${load.id}`,
    label: joinParts(title, project.name),
  });
  const addMembers = { label: t('shipments.addMembers'), onPress: () => navigate('LoadPicker', place) };

  const documents = [
    { icon: FileText, label: t('shipments.print.note'), onPress: () => printDeliveryNote(project, load) },
    { icon: QrCode, label: t('shipments.print.labels'), onPress: () => printLabels(project, members) },
  ];
  const history = load.loadNo && {
    icon: History,
    label: t('history.title'),
    onPress: () => setShowsHistory(true),
  };
  const menuOf = (icon, label, items) => ({
    icon,
    label,
    onPress: () => showActions({ title, actions: items }),
  });
  const headerActions = [
    members.length > 0 && menuOf(Printer, t('shipments.print.title'), documents),
    menuOf(Ellipsis, t('shipments.more'), [history, makeTodo, ...actions.menu].filter(Boolean)),
  ].filter(Boolean);

  const header = (
    <>
      <LoadCard load={load} />
      {load.flagged && (
        <Banner
          tone="danger"
          icon={Flag}
          title={t('shipments.flagged')}
          message={t('shipments.flaggedHint')}
        />
      )}
      {actions.canLoad && (
        <Button
          variant="secondary"
          icon={ScanLine}
          title={joinParts(
            t('scan.ontoTruck'),
            members.length > 0 && t('shipments.countOf', { scanned, count: members.length }),
          )}
          onPress={() => navigate('Scan', place)}
        />
      )}
      {members.length > 0 && (
        <SectionTitle
          title={t('shipments.members')}
          link={
            project.modelFileKey && { label: t('members.showIn3d'), onPress: () => navigate('Model', place) }
          }
        />
      )}
    </>
  );

  const renderItem = ({ item }) => (
    <MemberRow
      member={item}
      subtitle={joinParts(
        weightText(item),
        item.scannedAt ? t('shipments.scannedAt', { time: formatTime(item.scannedAt) }) : item.profile,
      )}
      warning={warningText(item)}
      selected={Boolean(item.scannedAt)}
      onSelect={actions.canLoad ? ([member], checked) => actions.setAboard(member, checked) : undefined}
      onPress={actions.openMember}
    />
  );

  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={project.name}
      actions={headerActions}
      footer={actions.main && <Button title={actions.main.label} onPress={actions.main.onPress} />}
    >
      <QueryList
        grouped
        query={store}
        // What is still to load comes first.
        items={
          hasLeft(load) ? members : [...members].sort((a, b) => Boolean(a.scannedAt) - Boolean(b.scannedAt))
        }
        renderItem={renderItem}
        header={header}
        empty={{
          icon: Truck,
          title: t('shipments.noMembers'),
          action: actions.canPlan ? addMembers : undefined,
          compact: true,
        }}
        footer={
          actions.canPlan &&
          members.length > 0 && (
            <Button variant="link" icon={Plus} title={addMembers.label} onPress={addMembers.onPress} />
          )
        }
      />
      {actions.sheet}
      {showsHistory && <LoadHistory load={load} onClose={() => setShowsHistory(false)} />}
    </Screen>
  );
}
