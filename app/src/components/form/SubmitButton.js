import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormError } from './FormError';

/** A form's main button, under its `FormError`. It suits the `footer` of a screen or sheet. */
export function SubmitButton({ form, title, ...button }) {
  const { t } = useTranslation();
  return (
    <>
      <FormError form={form} />
      <Button title={title ?? t('common.save')} loading={form.submitting} onPress={form.submit} {...button} />
    </>
  );
}
