import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package's index would bring every other kind of chart.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { formatDate, formatNumber } from '../../../helpers/format';
import { makeStyles, useTheme } from '../../../hooks/useTheme';
import { Card } from '../../Card';
import { Dot } from '../../Dot';
import { Inline } from '../../Inline';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const [HEIGHT, AXIS_WIDTH, EDGE, SECTIONS] = [160, 44, 4, 4];

/** A top for the axis that four round steps reach. */
function axisTop(most) {
  const unit = 10 ** Math.max(0, Math.floor(Math.log10(most / SECTIONS)));
  return SECTIONS * unit * Math.ceil(most / SECTIONS / unit);
}

/** Members due and members shipped over time, from `curveOf`. The legend's figures open their members. */
export function ShippingChart({ curve, total, today, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, tones, type } = useTheme();
  const [width, setWidth] = useState(0);
  const seriesOf = (name) =>
    curve.filter((point) => point[name] !== null).map((point) => ({ value: point[name] }));
  const [planned, actual] = [seriesOf('planned'), seriesOf('actual')];
  const lines = [
    { data: planned, color: colors.outline, thickness: 2, strokeDashArray: [5, 4] },
    { data: actual, color: tones.shipped.solid, thickness: 3 },
  ].filter(({ data }) => data.length > 0);
  const now = curve.find((point) => point.date === today);
  const plotWidth = width - AXIS_WIDTH - EDGE;

  const legend = (color, label, filter) => (
    <Touchable onPress={() => onOpen(filter)} style={styles.legend}>
      <Dot color={color} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );

  return (
    <Card style={styles.card}>
      <Inline wrap gap="lg" style={styles.legends}>
        {legend(tones.shipped.solid, t('overview.shippedNow', { count: now.actual }), { stage: 'shipped' })}
        {planned.length > 0 &&
          legend(colors.outline, t('overview.dueNow', { count: now.planned }), { dueBy: today })}
      </Inline>
      <View
        aria-hidden
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && (
          <LineChart
            key={width}
            dataSet={lines}
            height={HEIGHT}
            width={plotWidth}
            spacing={(plotWidth - 2 * EDGE) / (curve.length - 1)}
            initialSpacing={EDGE}
            endSpacing={0}
            maxValue={axisTop(total)}
            noOfSections={SECTIONS}
            formatYLabel={(label) => formatNumber(Number(label))}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={[type.caption, styles.tick]}
            yAxisThickness={0}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            rulesColor={colors.border}
            rulesType="solid"
            hideDataPoints
            disableScroll
          />
        )}
      </View>
      <Inline spread style={styles.dates}>
        {[curve[0], curve[curve.length - 1]].map(({ date }) => (
          <Text key={date} variant="caption" style={styles.tick}>
            {formatDate(date)}
          </Text>
        ))}
      </Inline>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  card: { paddingTop: 2, gap: 0 },
  legends: { rowGap: 0 },
  legend: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: 6 },
  plot: { height: HEIGHT + 20, overflow: 'hidden', pointerEvents: 'none' },
  tick: { fontSize: 11, color: colors.muted },
  dates: { marginLeft: AXIS_WIDTH },
}));
