import { Pause, Play, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatLongDate } from '../../helpers/format';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { StepSlider } from './StepSlider';

const TENSES = ['past', 'now', 'future'];

export function ReplayControls({ replay: { day, offset, first, last, playing, goTo, togglePlay }, onClose }) {
  const { t } = useTranslation();
  return (
    <View>
      <Inline>
        <IconButton
          active
          icon={playing ? Pause : Play}
          label={t(playing ? 'model.replay.pause' : 'model.replay.play')}
          onPress={togglePlay}
        />
        <View style={styles.texts}>
          <Text variant="strong">{formatDate(day)}</Text>
          <Text variant="caption">{t(`model.replay.${TENSES[Math.sign(offset) + 1]}`)}</Text>
        </View>
        {offset !== 0 && <Button compact variant="link" title={t('common.today')} onPress={() => goTo(0)} />}
        <IconButton icon={X} color="muted" label={t('model.replay.close')} onPress={onClose} />
      </Inline>
      <StepSlider
        label={t('model.replay.date')}
        value={offset}
        text={formatLongDate(day)}
        min={first}
        max={last}
        onChange={goTo}
      />
    </View>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
