import { MOST_ITEMS } from '@portal/rules/approvals/schemas.js';
import { Plus, Trash2 } from 'lucide-react-native';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useProjects } from '../../hooks/production/useProjects';
import { makeStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { Inline } from '../Inline';
import { Text } from '../Text';

export const EMPTY_ITEM = { name: '', spec: '', qty: null, unit: '', neededBy: null };

function ProjectField({ form }) {
  const { t } = useTranslation();
  const query = useProjects();
  const options = query.data?.map(({ id, name, code }) => ({ value: id, label: name, hint: code }));
  return (
    <ChoiceField
      form={form}
      name="fields.projectId"
      label={t('approvals.project')}
      optional
      query={query}
      options={options}
    />
  );
}

export function MaterialFields({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewProduction } = useAbilities();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'fields.items' });
  const addItem = () => append({ ...EMPTY_ITEM, neededBy: form.getValues('fields.items').at(-1).neededBy });

  return (
    <>
      {viewProduction && <ProjectField form={form} />}
      {fields.map(({ id }, index) => {
        const heading = t('approvals.item', { number: index + 1 });
        const field = (key) => ({
          form,
          name: `fields.items.${index}.${key}`,
          label: t(`approvals.itemField.${key}`),
        });
        return (
          <Card key={id} style={styles.item}>
            <Inline spread>
              <Text variant="strong" heading>
                {heading}
              </Text>
              {fields.length > 1 && (
                <IconButton
                  icon={Trash2}
                  label={t('approvals.remove', { name: heading })}
                  onPress={() => remove(index)}
                />
              )}
            </Inline>
            <TextField {...field('name')} />
            <TextField {...field('spec')} optional />
            <Inline align="flex-start" gap="md">
              <NumberField {...field('qty')} style={styles.half} />
              <TextField {...field('unit')} autoCapitalize="none" style={styles.half} />
            </Inline>
            <DateField {...field('neededBy')} min={deviceToday()} />
          </Card>
        );
      })}
      {fields.length < MOST_ITEMS && (
        <Button variant="secondary" icon={Plus} title={t('approvals.addItem')} onPress={addItem} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ item: { gap: space.md }, half: { flex: 1 } }));
