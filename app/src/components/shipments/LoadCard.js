import { hasLeft } from '@portal/rules/production/loading.js';
import { Flag } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, joinParts } from '../../helpers/format';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { loadName } from '../production/memberTexts';
import { Text } from '../Text';
import { TitleLine } from '../TitleLine';
import { LoadWeight } from './LoadWeight';
import { STATUS_TONES, tripOf } from './shipmentTexts';

/** In a list, where it has `onPress`, it also names the load, and with `showProject` its project. */
export function LoadCard({ load, showProject, onPress }) {
  const { t } = useTranslation();
  const count = load.memberIds.length;
  const facts = joinParts(formatDay(load.date), t('members.count', { count }));
  const scanned =
    !hasLeft(load) &&
    load.scannedCount > 0 &&
    t('shipments.scannedOf', { scanned: load.scannedCount, count });
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <TitleLine
          status={<Pill label={t(`shipments.statuses.${load.status}`)} tone={STATUS_TONES[load.status]} />}
        >
          <Text variant="strong">
            {onPress ? joinParts(loadName(load.loadNo), showProject && load.projectName) : tripOf(load)}
          </Text>
        </TitleLine>
        <Text variant="caption">{onPress ? tripOf(load) : facts}</Text>
      </View>
      <LoadWeight
        weightKg={load.totalWeightKg}
        capacityKg={load.capacityKg}
        label={onPress && joinParts(facts, scanned)}
      />
      {onPress && load.flagged && (
        <Pill tone="danger" icon={Flag} label={t('shipments.flagged')} style={styles.flag} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  words: { gap: 2 },
  flag: { alignSelf: 'flex-start' },
});
