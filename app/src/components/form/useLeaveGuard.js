import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../dialogs';

/** Asks before a form that keeps no draft is left with changes. Leaving as part of its submit is free. */
export function useLeaveGuard({ formState: { isDirty, isSubmitting, isSubmitSuccessful }, failure, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = isSubmitSuccessful && !failure;
  usePreventRemove(!draft.isKept && isDirty && !isSubmitting && !saved, async ({ data }) => {
    const question = {
      title: t('common.leaveQuestion'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    };
    if (await confirm({ ...question, danger: true })) navigation.dispatch(data.action);
  });
}
