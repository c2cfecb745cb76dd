import { isLate } from '@portal/rules/production/stages.js';
import { CirclePause, Clock, CopyPlus, Ellipsis, Truck, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatDateTime, joinParts } from '../../helpers/format';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { makeStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Pill } from '../Pill';
import { loadName, memberFacts, phaseName, pieceName } from '../production/memberTexts';
import { moveForward, nextStageOf } from '../production/stageActions';
import { StagePill } from '../production/StagePill';
import { Text } from '../Text';

/** The tapped member: what it is, where it stands, and its next step. */
export function MemberCard({ store, view, member, today, isDrawn, onMenu, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const next = useProjectAbilities(store.project).writeField && nextStageOf([member]);
  const load = store.shipments.find(({ id }) => id === member.shipmentId);
  const name = pieceName(member);
  const isAlone = view.focus && view.focused.length === 1 && view.focused[0].id === member.id;

  return (
    <View style={styles.card}>
      <View>
        <Inline gap="xs" style={styles.heading}>
          <Text variant="title" heading numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <IconButton
            icon={CopyPlus}
            label={t('model.selectSeveral')}
            onPress={() => view.change({ selectingSeveral: true })}
          />
          <IconButton icon={Ellipsis} label={t('members.actions')} onPress={onMenu} />
          <IconButton
            icon={X}
            color="muted"
            label={t('members.clearSelection')}
            onPress={view.clearSelection}
          />
        </Inline>
        <Text variant="caption">
          {joinParts(memberFacts(member), member.phase != null && phaseName(member.phase))}
        </Text>
      </View>
      <Inline wrap role="status">
        <StagePill stage={member.stage} />
        {member.held && <Pill tone="danger" icon={CirclePause} label={t('members.onHold')} />}
        {isLate(member, today) && (
          <Pill
            tone="warning"
            icon={Clock}
            label={t('members.dueOn', { date: formatDate(member.plannedShipDate) })}
          />
        )}
        {load && <Pill icon={Truck} label={joinParts(loadName(load.loadNo), formatDate(load.date))} />}
        {!isDrawn && <Pill tone="info" label={t('model.undrawn')} />}
        <Text variant="caption">
          {member.unsent ? t('members.unsent') : member.stageAt && formatDateTime(member.stageAt)}
        </Text>
      </Inline>
      <Inline wrap>
        {next && (
          <Button
            title={t('members.markAs', { stage: next })}
            onPress={() => moveForward(store, [member], next)}
            style={styles.main}
          />
        )}
        {isDrawn && (
          <Button
            variant="secondary"
            title={t(isAlone ? 'model.showAll' : 'model.isolate')}
            onPress={() => (isAlone ? view.showEverything() : view.isolate([member], name))}
            style={styles.other}
          />
        )}
        <Button variant="secondary" title={t('model.open')} onPress={onOpen} style={styles.other} />
      </Inline>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md },
  heading: { marginRight: -space.md, gap: 0 },
  name: { flex: 1 },
  main: { flexGrow: 8, paddingHorizontal: space.lg },
  other: { flexGrow: 1, paddingHorizontal: space.md },
}));
