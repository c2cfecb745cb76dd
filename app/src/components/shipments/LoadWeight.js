import { useTranslation } from 'react-i18next';
import { Inline } from '../Inline';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { excessText, weightOfCapacity } from './shipmentTexts';

/** A load's weight against its truck's capacity. */
export function LoadWeight({ weightKg, capacityKg, label }) {
  const { t } = useTranslation();
  const excess = excessText(weightKg, capacityKg);
  return (
    <>
      <Inline spread wrap style={{ rowGap: 0 }}>
        <Text variant="caption">{label || t('shipments.weight')}</Text>
        <Text variant="strong">{weightOfCapacity(weightKg, capacityKg)}</Text>
      </Inline>
      {Boolean(capacityKg) && (
        <ProgressBar
          label={t('shipments.weight')}
          value={Math.min(1, weightKg / capacityKg)}
          tone={excess ? 'danger' : 'accent'}
        />
      )}
      {excess && (
        <Text variant="small" color="danger">
          {excess}
        </Text>
      )}
    </>
  );
}
