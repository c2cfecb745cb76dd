import { MOST_VALUES } from '@portal/rules/field/schemas.js';
import { Plus, Trash2 } from 'lucide-react-native';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { Card } from '../Card';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';

/** The form's measured `values`. A deviation may be negative. */
export function ValuesField({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'values' });
  const add = () => append({ name: '', value: null, unit: form.getValues('values').at(-1)?.unit ?? '' });
  const part = (index, key) => ({
    form,
    name: `values.${index}.${key}`,
    label: t(`field.measured.${key}`),
    style: styles.grow,
  });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Inline align="flex-end">
            <TextField {...part(index, 'name')} />
            <IconButton
              icon={Trash2}
              label={t('field.removeValue', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Inline>
          <Inline align="flex-start" gap="md">
            <NumberField {...part(index, 'value')} signed />
            <TextField {...part(index, 'unit')} optional autoCapitalize="none" />
          </Inline>
        </Card>
      ))}
      {fields.length < MOST_VALUES && (
        <Button variant="neutral" icon={Plus} title={t('field.addValue')} onPress={add} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
