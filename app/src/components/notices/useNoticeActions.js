import { useNavigation } from '@react-navigation/native';
import { Pencil, Pin, PinOff, Trash2, Undo2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useAbilities } from '../../hooks/accounts/useSession';
import { useDiscardNotice, useSaveNotice, useWithdrawNotice } from '../../hooks/notices/useAuthoring';
import { showError, showToast } from '../../libs/toast';
import { confirm } from '../dialogs';

/** What an author, or a company admin, can do with a notice, as entries of an action sheet. */
export function useNoticeActions(notice, own) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { administer } = useAbilities();
  const save = useSaveNotice();
  const withdraw = useWithdrawNotice();
  const discard = useDiscardNotice();
  if (!notice || notice.status === 'withdrawn') return [];
  const { id, pinned } = notice;
  const published = notice.status === 'published';

  const removal = (name, icon, mutation) => ({
    icon,
    danger: true,
    label: t(`notices.${name}.action`),
    async onPress() {
      const question = { title: t(`notices.${name}.question`), message: t(`notices.${name}.hint`) };
      if (!(await confirm({ ...question, confirmLabel: t(`notices.${name}.action`), danger: true }))) return;
      try {
        await mutation.mutateAsync(id);
        showToast(t(`notices.${name}.done`));
        navigation.popTo('Notices', undefined, { merge: true });
      } catch (error) {
        showError(error);
      }
    },
  });

  return [
    own && {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => navigation.navigate('WriteNotice', { noticeId: id }),
    },
    own &&
      published && {
        icon: pinned ? PinOff : Pin,
        label: pinned ? t('notices.unpin') : t('notices.pin'),
        onPress: () => save.mutate({ id, pinned: !pinned }, { onError: showError }),
      },
    published && (own || administer) && removal('withdraw', Undo2, withdraw),
    !published && own && removal('discard', Trash2, discard),
  ].filter(Boolean);
}
