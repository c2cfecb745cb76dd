import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const [WIDTH, HEIGHT, EDGE] = [68, 40, 2];

/** Planned against actual at a glance, from `curveOf`. */
export function Sparkline({ curve, total }) {
  const { colors, tones } = useTheme();
  const xOf = (at) => EDGE + (at * (WIDTH - 2 * EDGE)) / (curve.length - 1);
  const yOf = (count) => HEIGHT - EDGE - (count * (HEIGHT - 2 * EDGE)) / total;
  const pointsOf = (series) =>
    curve
      .flatMap((point, at) => (point[series] === null ? [] : `${xOf(at)},${yOf(point[series])}`))
      .join(' ');
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Polyline
        points={pointsOf('planned')}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.2}
        strokeDasharray="3 3"
      />
      <Polyline
        points={pointsOf('actual')}
        fill="none"
        stroke={tones.shipped.solid}
        strokeWidth={2.2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
