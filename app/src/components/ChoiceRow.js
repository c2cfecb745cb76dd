import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from './ChoiceSheet';
import { Row } from './Row';

/** A row that shows the chosen one of `options`, and opens a sheet to choose another. */
export function ChoiceRow({ title, subtitle, options, value, onChange }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? value ?? t('common.choose');
  return (
    <>
      <Row title={title} subtitle={subtitle} value={chosen} onPress={() => setOpen(true)} />
      <ChoiceSheet visible={open} {...{ title, options, value, onChange }} onClose={() => setOpen(false)} />
    </>
  );
}
