import { totalsOf } from '@portal/rules/production/figures.js';
import { isLate } from '@portal/rules/production/stages.js';
import { useNavigation } from '@react-navigation/native';
import { Copy, Truck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatDateTime, formatDay, joinParts } from '../../helpers/format';
import { useCompanyToday } from '../../hooks/production/useProjectStore';
import { useHasScreen } from '../../hooks/useScreens';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { TitleLine } from '../TitleLine';
import { markProgress } from './MarkRow';
import { loadName, phaseName, pieceName, weightText } from './memberTexts';
import { StagePill } from './StagePill';
import { StageSteps } from './StageSteps';

/** What a member is and how far it has come. */
export function MemberFacts({ member }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const late = isLate(member, useCompanyToday());
  const facts = [
    ['drawingNo', member.drawingNo],
    ['weightKg', joinParts(weightText(member), member.weightEstimated && t('members.estimated'))],
    ['profile', member.profile],
    ['phase', member.phase && phaseName(member.phase)],
    [
      'plannedShipDate',
      member.plannedShipDate && joinParts(formatDate(member.plannedShipDate), late && t('members.late')),
      late,
    ],
  ].filter(([, value]) => value);

  return (
    <Card>
      <TitleLine status={<StagePill stage={member.stage} />}>
        <Text variant="title" selectable>
          {pieceName(member)}
        </Text>
        {member.stageAt && (
          <Text variant="caption">
            {joinParts(t(`stages.${member.stage}`), formatDateTime(member.stageAt))}
          </Text>
        )}
      </TitleLine>
      <StageSteps stage={member.stage} />
      <Divider inset={0} />
      <View style={styles.facts}>
        {facts.map(([name, value, alarming]) => (
          <View key={name} style={styles.fact}>
            <Text variant="caption">{t(`members.fields.${name}`)}</Text>
            <Text variant="strong" color={alarming ? 'danger' : 'text'} selectable>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The ways on from a member: to its load, and to the other pieces of its mark. */
export function MemberRelations({ store, member }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasShipments = useHasScreen('Shipment');
  const projectId = store.project.id;
  const load = store.shipments.find(({ id }) => id === member.shipmentId);
  const pieces = store.byMark(member.mark);
  return (
    <RowGroup>
      {load && (
        <Row
          icon={Truck}
          title={loadName(load.loadNo)}
          subtitle={joinParts(formatDay(load.date), load.truckNo, load.destination)}
          onPress={hasShipments ? () => navigate('Shipment', { projectId, shipmentId: load.id }) : undefined}
        />
      )}
      {pieces.length > 1 && (
        <Row
          icon={Copy}
          title={t('members.allPieces', { mark: member.mark })}
          subtitle={markProgress(totalsOf(pieces))}
          onPress={() => navigate('Members', { projectId, mark: member.mark })}
        />
      )}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  fact: { flexBasis: largeText ? '100%' : '50%', flexGrow: 1, paddingRight: 8 },
}));
