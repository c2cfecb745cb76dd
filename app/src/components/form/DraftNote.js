import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

/** Says that a form has come back with an earlier draft, and offers to start afresh. */
export function DraftNote({ form }) {
  const { t } = useTranslation();
  if (!form.draft.restored) return null;
  return (
    <Banner
      message={t('common.draftRestored')}
      action={{ label: t('common.discard'), onPress: form.draft.discard }}
    />
  );
}
