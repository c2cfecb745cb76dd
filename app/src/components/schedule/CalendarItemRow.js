import { daysBetween } from '@portal/rules/schedule/days.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatTime, joinParts } from '../../helpers/format';
import { daysOf } from '../../helpers/schedule/deviceDays';
import { layerOf, titleOf } from '../../helpers/schedule/layers';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { openLink } from '../../libs/links';
import { Row } from '../Row';
import { Text } from '../Text';

/** What stands before the bar: a name or an hour, and under it the hour at which it ends. */
function leadOf(item, date, t) {
  const { first, last } = daysOf(item);
  const { lead } = layerOf(item);
  if (!date) return [formatDate(first), !item.allDay && formatTime(item.start)];
  if (lead) return [t(lead)];
  if (item.allDay || (date > first && date < last)) return [t('schedule.allDay')];
  if (date > first) return [t('schedule.ends'), formatTime(item.end)];
  return [formatTime(item.start), date === last && item.end > item.start && formatTime(item.end)];
}

/** An item of the joined calendar as it stands on `date`. Without a date, it shows its own. */
export function CalendarItemRow({ item, date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const layer = layerOf(item);
  const { first, last } = daysOf(item);
  const [lead, under] = leadOf(item, date, t);
  const part =
    date &&
    first < last &&
    t('schedule.dayOf', { day: daysBetween(first, date) + 1, days: daysBetween(first, last) + 1 });

  const start = (
    <>
      <View style={styles.lead}>
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {lead}
        </Text>
        {Boolean(under) && (
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {under}
          </Text>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: tones[layer.tone].solid }]} />
    </>
  );
  return (
    <Row
      start={start}
      title={titleOf(item)}
      subtitle={joinParts(part, layer.line?.(item.details))}
      chevron={false}
      onPress={() => openLink(item.link)}
    />
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  lead: { minWidth: largeText ? 68 : 52, maxWidth: 96 },
  bar: { width: 4, minHeight: 34, alignSelf: 'stretch', marginVertical: 2, borderRadius: 2 },
}));
