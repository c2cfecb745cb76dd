import { weightOf } from '@portal/rules/production/figures.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipBar } from '../../components/ChipBar';
import { loadName } from '../../components/production/memberTexts';
import { SHOP_STAGES } from '../../components/production/stageActions';
import { Screen } from '../../components/Screen';
import { LoadWeight } from '../../components/shipments/LoadWeight';
import { MarkEntry } from '../../components/shipments/MarkEntry';
import { scanToStage, scanToTruck } from '../../components/shipments/scanActions';
import { ScanResults, VERDICTS } from '../../components/shipments/ScanResults';
import { useScanning } from '../../components/shipments/useScanning';
import { Viewfinder } from '../../components/shipments/Viewfinder';
import { Text } from '../../components/Text';
import { joinParts } from '../../helpers/format';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useShipment } from '../../hooks/production/useShipments';
import { buzz } from '../../libs/buzz';

/** Opens what is scanned, or moves it to a stage; with `shipmentId` it puts it on that truck. */
export default function ScanScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId, shipmentId } = route.params ?? {};
  const can = useAbilities();
  const { store, query } = useShipment(shipmentId, projectId);
  const load = can.runShipments ? query.data : undefined;
  const [mode, setMode] = useState('open');
  const [typing, setTyping] = useState(false);
  const [hadPlan] = useState(load?.members.length !== 0);
  const isTruck = Boolean(shipmentId) && can.runShipments;

  async function open({ view, pieces }) {
    const place = { projectId: view.project.id };
    buzz('done');
    if (pieces.length === 1) navigation.navigate('Member', { ...place, memberId: pieces[0].id });
    else navigation.navigate('Members', { ...place, mark: pieces[0].mark });
  }

  const scanning = useScanning(projectId, (match) => {
    if (isTruck) return scanToTruck(match, { projectId, shipmentId, hadPlan });
    return mode === 'open' ? open(match) : scanToStage(match, mode);
  });
  const [last] = scanning.results;
  const modes = [
    { value: 'open', label: t('scan.open') },
    ...SHOP_STAGES.slice(1).map((stage) => ({ value: stage, tone: stage, label: t(`stages.${stage}`) })),
  ];
  const hint = isTruck ? 'truck' : mode === 'open' ? 'open' : 'stage';
  const isComplete = load?.scannedCount > 0 && load.scannedCount === load.members.length;

  return (
    <Screen
      title={
        isTruck
          ? t('scan.ontoTruck')
          : mode === 'open'
            ? t('scan.title')
            : t('members.markAs', { stage: mode })
      }
      subtitle={joinParts(load && loadName(load.loadNo), store.project?.name)}
      top={
        <>
          {!isTruck && can.writeField && <ChipBar options={modes} value={mode} onChange={setMode} />}
          <Viewfinder tone={VERDICTS[last?.verdict]?.tone} small={typing} onCode={scanning.onCode} />
        </>
      }
      footer={
        <>
          <MarkEntry
            typing={typing}
            onTyping={setTyping}
            onEnter={scanning.onTyped}
            refocusOn={`${mode} ${last?.key}`}
          />
          {isComplete && !typing && <Button title={t('scan.allAboard')} onPress={navigation.goBack} />}
        </>
      }
    >
      {load && (
        <Card style={{ gap: 8 }}>
          <LoadWeight
            label={t('shipments.scannedOf', { scanned: load.scannedCount, count: load.members.length })}
            weightKg={weightOf(load.members.filter((member) => member.scannedAt))}
            capacityKg={load.capacityKg}
          />
        </Card>
      )}
      {last ? (
        <ScanResults scanning={scanning} />
      ) : (
        <Text color="muted" align="center">
          {t(`scan.hints.${hint}`, { stage: mode })}
        </Text>
      )}
    </Screen>
  );
}
