import { ArrowUpDown, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Segments } from '../Segments';
import { StepSlider } from './StepSlider';

const STEPS = 200;
// Each starts by cutting away the side that faces the opening view.
const FLIPPED_AT_FIRST = { z: false, y: true, x: false };

export function SectionControls({ view: { cut, change } }) {
  const { t } = useTranslation();
  const setCut = (changes) => change({ cut: { ...cut, ...changes } });
  return (
    <View>
      <Inline gap="xs">
        <Segments
          label={t('model.section.title')}
          options={Object.keys(FLIPPED_AT_FIRST).map((value) => ({
            value,
            label: t(`model.section.${value}`),
          }))}
          value={cut.axis}
          onChange={(axis) => setCut({ axis, flipped: FLIPPED_AT_FIRST[axis] })}
          style={styles.axes}
        />
        <IconButton
          icon={ArrowUpDown}
          label={t('model.section.flip')}
          onPress={() => setCut({ flipped: !cut.flipped })}
        />
        <IconButton
          icon={X}
          color="muted"
          label={t('model.section.close')}
          onPress={() => change({ tool: null, cut: null })}
        />
      </Inline>
      <StepSlider
        label={t('model.section.position')}
        value={Math.round(cut.at * STEPS)}
        text={`${Math.round(cut.at * 100)}%`}
        min={0}
        max={STEPS}
        onChange={(steps) => setCut({ at: steps / STEPS })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ axes: { flex: 1 } });
