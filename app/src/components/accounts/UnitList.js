import { useNavigation } from '@react-navigation/native';
import { Pencil, Plus, Trash2, Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveUnit, useSaveUnit, useUnits } from '../../hooks/accounts/useOrganisation';
import { useForm } from '../../hooks/useForm';
import { showError, showToast } from '../../libs/toast';
import { Button } from '../Button';
import { confirm, showActions } from '../dialogs';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { QueryList } from '../QueryList';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Sheet } from '../Sheet';

function UnitSheet({ resource, schema, unit, title, MoreFields, onClose }) {
  const { t } = useTranslation();
  const save = useSaveUnit(resource);
  const form = useForm({
    schema,
    defaultValues: unit,
    onSubmit: (values) => save.mutateAsync({ ...values, id: unit.id }).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose} footer={<SubmitButton form={form} />}>
      <TextField submits autoFocus={!unit.id} form={form} name="name" label={t('accounts.name')} />
      {MoreFields && <MoreFields form={form} unit={unit} />}
    </Sheet>
  );
}

/** The screen of departments or of partner companies. `peopleFilter` is the People param that names one. */
export function UnitList({ resource, icon, texts, blank, peopleFilter, subtitleOf, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits(resource);
  const remove = useRemoveUnit(resource);
  const [editing, setEditing] = useState(null);

  async function askRemove({ id, name }) {
    if (
      await confirm({
        title: t('accounts.units.removeQuestion', { name }),
        confirmLabel: t('common.remove'),
        danger: true,
      })
    ) {
      remove.mutate(id, {
        onSuccess: () => showToast(t('accounts.units.removed', { name })),
        onError: showError,
      });
    }
  }

  const offer = (unit) =>
    showActions({
      title: unit.name,
      actions: [
        { icon: Pencil, label: t('common.edit'), onPress: () => setEditing(unit) },
        {
          icon: Users,
          label: t('accounts.people.title'),
          onPress: () => navigation.navigate('People', { [peopleFilter]: unit.id, title: unit.name }),
        },
        { icon: Trash2, label: t('common.remove'), danger: true, onPress: () => askRemove(unit) },
      ],
    });

  return (
    <Screen
      title={texts.title}
      scroll={false}
      footer={<Button icon={Plus} title={texts.add} onPress={() => setEditing(blank)} />}
    >
      <QueryList
        grouped
        query={units}
        empty={{ icon, title: texts.empty, message: texts.emptyHint }}
        renderItem={({ item }) => (
          <Row icon={icon} title={item.name} subtitle={subtitleOf?.(item)} onPress={() => offer(item)} />
        )}
      />
      {editing && (
        <UnitSheet
          {...sheet}
          resource={resource}
          unit={editing}
          title={editing.name || texts.add}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
