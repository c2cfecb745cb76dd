import { View } from 'react-native';
import { formatTime, joinParts } from '../../helpers/format';
import { layerOf, titleOf } from '../../helpers/schedule/layers';
import { minuteOfDay } from '../../helpers/schedule/layout';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { openLink } from '../../libs/links';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const HOUR_HEIGHT = 60;
const LABELS_WIDTH = 54;
const WORKING_HOURS = { first: 8, last: 18 };

function Block({ item, lane, lanes, top, height }) {
  const styles = useStyles();
  const { text, tint, solid } = useTheme().tones[layerOf(item).tone];
  const line = joinParts(`${formatTime(item.start)} – ${formatTime(item.end)}`, item.details.place);
  return (
    <View style={[styles.slot, { top, height, left: `${(lane * 100) / lanes}%`, width: `${100 / lanes}%` }]}>
      <Touchable
        label={`${titleOf(item)}, ${line}`}
        onPress={() => openLink(item.link)}
        style={[styles.block, { backgroundColor: tint, borderLeftColor: solid }]}
      >
        <Text
          variant="label"
          color={text}
          numberOfLines={height > HOUR_HEIGHT ? 2 : 1}
          maxFontSizeMultiplier={1.15}
        >
          {titleOf(item)}
        </Text>
        <Text
          variant="caption"
          color={text}
          numberOfLines={height > 1.5 * HOUR_HEIGHT ? 2 : 1}
          maxFontSizeMultiplier={1.15}
        >
          {line}
        </Text>
      </Touchable>
    </View>
  );
}

/** The working hours, and as many more as `blocks` need. */
export function HourGrid({ blocks, isToday }) {
  const styles = useStyles();
  const first = Math.min(WORKING_HOURS.first, ...blocks.map(({ from }) => Math.floor(from / 60)));
  const last = Math.max(WORKING_HOURS.last, ...blocks.map(({ to }) => Math.ceil(to / 60)));
  const heightOf = (minutes) => (minutes * HOUR_HEIGHT) / 60;
  const now = minuteOfDay(new Date()) - first * 60;
  return (
    <View style={styles.grid}>
      {Array.from({ length: last - first }, (_, index) => (
        <View key={index} aria-hidden style={styles.hour}>
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.2} style={styles.label}>
            {`${String(first + index).padStart(2, '0')}:00`}
          </Text>
          <View style={styles.rule} />
        </View>
      ))}
      <View style={styles.blocks}>
        {isToday && now >= 0 && now < (last - first) * 60 && (
          <View style={[styles.now, { top: heightOf(now) }]} />
        )}
        {blocks.map(({ from, to, ...block }) => (
          <Block
            key={block.item.key}
            {...block}
            top={heightOf(from - first * 60)}
            height={heightOf(to - from)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grid: { marginTop: space.lg, marginBottom: space.sm },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row' },
  label: { width: LABELS_WIDTH, marginTop: -9 },
  rule: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  blocks: { position: 'absolute', top: 0, bottom: 0, left: LABELS_WIDTH, right: space.xs },
  slot: { position: 'absolute', paddingRight: 3, paddingTop: 1 },
  block: {
    flex: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderLeftWidth: 3,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  now: { position: 'absolute', left: -4, right: -4, height: 2, backgroundColor: colors.brand },
}));
