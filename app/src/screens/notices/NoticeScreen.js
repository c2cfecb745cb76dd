import { useIsFocused } from '@react-navigation/native';
import { Check, EllipsisVertical, Pencil } from 'lucide-react-native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showActions } from '../../components/dialogs';
import { loadFormatting, NoticeArticle } from '../../components/notices/NoticeArticle';
import { TallyCard } from '../../components/notices/TallyCard';
import { useNoticeActions } from '../../components/notices/useNoticeActions';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { formatDateTime } from '../../helpers/format';
import { useAbilities, useSession } from '../../hooks/accounts/useSession';
import { useTally } from '../../hooks/notices/useAuthoring';
import { awaitsConfirmation, useNotice } from '../../hooks/notices/useNotices';
import { sendConfirmation, sendRead } from '../../hooks/notices/useReceipts';
import { useMakeTodo } from '../../hooks/schedule/useMakeTodo';
import { useHasScreen } from '../../hooks/useScreens';
import { showError } from '../../libs/toast';

loadFormatting();

function useReadReceipt(notice) {
  const focused = useIsFocused();
  const sentFor = useRef(null);
  useEffect(() => {
    if (!focused || !notice || notice.read) return;
    const text = `${notice.id}/${notice.round}`;
    if (sentFor.current !== text) sendRead(notice).catch(showError);
    sentFor.current = text;
  }, [focused, notice]);
}

function ConfirmationFooter({ notice }) {
  const { t } = useTranslation();
  if (notice.confirmationUnsent) return <Banner tone="success" message={t('notices.confirmationUnsent')} />;
  if (notice.confirmedAt) {
    return (
      <Banner
        tone="success"
        message={t('notices.confirmedAt', { when: formatDateTime(notice.confirmedAt) })}
      />
    );
  }
  return (
    <Button
      icon={Check}
      title={t('notices.confirm')}
      onPress={() => sendConfirmation(notice).catch(showError)}
    />
  );
}

export default function NoticeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { noticeId } = route.params;
  const { user } = useSession();
  const query = useNotice(noticeId);
  const notice = query.data;
  const own = useAbilities().postNotices && notice?.authorId === user?.id;
  const { data: tally } = useTally(noticeId, own && Boolean(notice.publishedAt));
  const menu = useNoticeActions(notice, own);
  const makeTodo = useMakeTodo({ path: `/notices/${noticeId}`, label: notice?.title });
  const hasTodos = useHasScreen('NewTodo');
  useReadReceipt(notice);

  const actions = [
    hasTodos && notice?.status === 'published' && makeTodo,
    menu.length > 0 && {
      icon: EllipsisVertical,
      label: t('common.options'),
      onPress: () => showActions({ title: notice.title, actions: menu }),
    },
  ];

  function footer() {
    if (!notice) return null;
    if (own && !notice.publishedAt) {
      return (
        <Button
          icon={Pencil}
          title={t('common.edit')}
          onPress={() => navigation.navigate('WriteNotice', { noticeId })}
        />
      );
    }
    if (own && tally)
      return (
        <TallyCard
          notice={notice}
          tally={tally}
          onPress={() => navigation.navigate('NoticeReaders', { noticeId })}
        />
      );
    return notice.confirmedAt || awaitsConfirmation(notice, user) ? (
      <ConfirmationFooter notice={notice} />
    ) : null;
  }

  return (
    <Screen plain title={t('notices.one')} actions={actions} footer={footer()} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() => (
          <>
            {notice.status !== 'published' && <Banner message={t(`notices.hidden.${notice.status}`)} />}
            <NoticeArticle notice={notice} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
