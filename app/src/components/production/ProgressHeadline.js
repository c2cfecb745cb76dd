import { progressByWeight } from '@portal/rules/production/figures.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

/** The share that has shipped, by count and by weight. It belongs in a row, and takes the spare width. */
export function ProgressHeadline({ totals }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="display" maxFontSizeMultiplier={1.4}>
        {totals.progress}%
      </Text>
      <View style={styles.captions}>
        <Text variant="caption">{t('projects.byCount')}</Text>
        {totals.totalWeightKg > 0 && (
          <Text variant="caption">{t('projects.byWeight', { percent: progressByWeight(totals) })}</Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ captions: { flex: 1 } });
