import { EyeOff, ListX, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber, joinParts } from '../../helpers/format';
import { makeStyles } from '../../hooks/useTheme';
import { NONE } from '../../sync/production/findMembers';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { loadName, phaseName } from '../production/memberTexts';

// "Load 14" and its count must not read as one number.
const withCount = (label, count) => [label, formatNumber(count)].join(/\d$/.test(label) ? ' · ' : ' ');

function focusName({ title, filter = {} }, count, shipments, t) {
  const { mark, phase, shipmentId } = filter;
  const members = t('members.count', { count });
  if (phase) return joinParts(phaseName(phase === NONE ? null : phase), t('model.notShipped', { count }));
  if (shipmentId) return joinParts(loadName(shipments.find(({ id }) => id === shipmentId)?.loadNo), members);
  return mark ? joinParts(mark, members) : (title ?? members);
}

/** What the colours mean, with counts. A press on one shows that group alone; more can be added. */
export function Legend({ legend, view, undrawnCount, onUndrawn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ChipBar style={styles.bar}>
      {legend.map(({ key, label, color, count, chosen }) => (
        <Chip
          key={String(key)}
          label={withCount(label, count)}
          dotColor={color}
          selected={chosen}
          onPress={() => view.toggleGroup(key)}
          style={styles.chip}
        />
      ))}
      {undrawnCount > 0 && (
        <Chip
          icon={ListX}
          label={t('model.undrawnCount', { count: undrawnCount })}
          onPress={onUndrawn}
          style={styles.chip}
        />
      )}
    </ChipBar>
  );
}

/** Says why some of the model is faded or gone. A press brings it back. */
export function Narrowings({ view, shipments }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { focus, focused, hiddenIds, change } = view;
  const chip = (label, onPress, icon) => (
    <Chip
      selected
      icon={icon}
      endIcon={X}
      label={label}
      aria-label={t('model.clear', { label })}
      onPress={onPress}
      style={styles.chip}
    />
  );
  return (
    <View style={styles.narrowings}>
      {focus && chip(focusName(focus, focused.length, shipments, t), () => change({ focus: null }))}
      {hiddenIds.length > 0 &&
        chip(t('model.hiddenCount', { count: hiddenIds.length }), () => change({ hiddenIds: [] }), EyeOff)}
    </View>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  bar: { marginHorizontal: 0 },
  chip: { boxShadow: shadows.card },
  narrowings: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
}));
