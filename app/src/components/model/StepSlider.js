import Slider from '@react-native-community/slider';
import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';

/** A slider over whole numbers, with a button at each end for one exact step: in gloves, or by keyboard. */
export function StepSlider({ label, value, text, min, max, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Inline gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t('model.stepBack', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Slider
        tapToSeek
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={text}
        value={value - min}
        maximumValue={max - min}
        step={1}
        onValueChange={(steps) => onChange(min + steps)}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.button}
        style={styles.slider}
      />
      <IconButton
        icon={ChevronRight}
        label={t('model.stepOn', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: 44 } });
