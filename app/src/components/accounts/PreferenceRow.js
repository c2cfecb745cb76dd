import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { preferences } from '../../libs/preferences';
import { showError } from '../../libs/toast';
import { ChoiceSheet } from '../ChoiceSheet';
import { Row } from '../Row';

/** A row that sets one of the device's preferences. `labels` names each value besides "follow the system". */
export function PreferenceRow({ name, labels, ...row }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const value = usePreferences()[name];
  const allLabels = { system: t('accounts.more.followSystem'), ...labels };
  return (
    <>
      <Row {...row} subtitle={allLabels[value]} onPress={() => setOpen(true)} />
      <ChoiceSheet
        visible={open}
        title={row.title}
        options={Object.entries(allLabels).map(([option, label]) => ({ value: option, label }))}
        value={value}
        onChange={(option) => preferences.change({ [name]: option }).catch(showError)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
