import { dayOfMonth, weekdayOf } from '@portal/rules/schedule/days.js';
import { WEEKDAYS } from '@portal/rules/schedule/repeatRule.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLongDate } from '../../helpers/format';
import { layerOf, LAYERS, titleOf } from '../../helpers/schedule/layers';
import { barsOf, isSeveralDays } from '../../helpers/schedule/layout';
import { weekdayName } from '../../helpers/schedule/wording';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Dot } from '../Dot';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MOST_BARS = 2;
const DAY_HEIGHT = 44;
const BAR_HEIGHT = 17;
const share = (columns) => `${(columns * 100) / 7}%`;

function Day({ date, items, dotted, todoCount, isChosen, isToday, isOutside, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDayOff = items.some(({ layer }) => layer === 'daysOff');
  const tones = new Set([
    ...dotted.map((item) => layerOf(item).tone),
    ...(todoCount ? [LAYERS.todos.tone] : []),
  ]);
  const count = items.length + todoCount;
  const plain = isOutside ? 'muted' : isDayOff || weekdayOf(date) === 0 ? 'danger' : 'text';
  const said = [
    formatLongDate(date),
    isToday && t('common.today'),
    isDayOff && t('schedule.dayOff'),
    count && t('schedule.itemCount', { count }),
  ];
  return (
    <Touchable
      label={said.filter(Boolean).join(', ')}
      aria-current={isChosen ? 'date' : undefined}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today, isChosen && styles.chosen]}>
        <Text
          variant={isChosen || isToday ? 'strong' : isOutside ? 'caption' : 'body'}
          color={isChosen ? 'onButton' : isToday ? 'onActivePill' : plain}
          maxFontSizeMultiplier={1.3}
        >
          {dayOfMonth(date)}
        </Text>
      </View>
      <View style={styles.dots}>
        {[...tones].map((tone) => (
          <Dot key={tone} tone={tone} size={6} />
        ))}
      </View>
    </Touchable>
  );
}

function Bar({ item, from, to, lane }) {
  const styles = useStyles();
  const { text, tint } = useTheme().tones[layerOf(item).tone];
  return (
    <View
      aria-hidden
      style={[
        styles.barSlot,
        { left: share(from), width: share(to - from), top: DAY_HEIGHT + lane * BAR_HEIGHT },
      ]}
    >
      <Text
        variant="small"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.bar, { backgroundColor: tint }]}
      >
        {titleOf(item)}
      </Text>
    </View>
  );
}

/** `days` maps each date to its items, and `todoCounts` to its open to-dos. Items of several days are bars. */
export function MonthGrid({ weeks, days, todoCounts, date: chosen, today, onChoose }) {
  const styles = useStyles();

  function renderWeek(week) {
    const bars = barsOf(week, days).filter(({ lane }) => lane < MOST_BARS);
    const lanes = Math.max(0, ...bars.map(({ lane }) => lane + 1));
    const hasNoBar = (item) => !isSeveralDays(item) || !bars.some((bar) => bar.item === item);
    return (
      <View key={week[0]} style={[styles.week, { height: DAY_HEIGHT + lanes * BAR_HEIGHT }]}>
        {week.map((date) => (
          <Day
            key={date}
            date={date}
            items={days.get(date)}
            dotted={days.get(date).filter(hasNoBar)}
            todoCount={todoCounts.get(date) ?? 0}
            isChosen={date === chosen}
            isToday={date === today}
            isOutside={date.slice(0, 7) !== chosen.slice(0, 7)}
            onPress={() => onChoose(date)}
          />
        ))}
        {bars.map((bar) => (
          <Bar key={bar.item.key} {...bar} />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((code) => (
          <Text key={code} variant="small" color="muted" align="center" style={styles.weekday}>
            {weekdayName(code, 'letter')}
          </Text>
        ))}
      </View>
      {weeks.map(renderWeek)}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  grid: { paddingHorizontal: space.xs, paddingBottom: 6 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.xs },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 1 },
  number: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  today: { backgroundColor: colors.activePill },
  chosen: { backgroundColor: colors.button },
  dots: { flexDirection: 'row', gap: 2 },
  barSlot: { position: 'absolute', paddingHorizontal: 2, pointerEvents: 'none' },
  bar: { fontSize: 11, lineHeight: 15, paddingHorizontal: 5, borderRadius: 4, overflow: 'hidden' },
}));
