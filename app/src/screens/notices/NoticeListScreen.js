import { NOTICE_FILTERS } from '@portal/rules/notices/filters.js';
import { CheckCheck, Megaphone, Search, SearchX, SquarePen, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { Segments } from '../../components/Segments';
import { useAbilities, useSession } from '../../hooks/accounts/useSession';
import { useHomeFigure } from '../../hooks/alerts/useHome';
import { useReadAllNotices } from '../../hooks/notices/useAuthoring';
import { useNoticeList } from '../../hooks/notices/useNotices';
import { useDebounced } from '../../hooks/useDebounced';
import { showError } from '../../libs/toast';

function ReadAllButton() {
  const { t } = useTranslation();
  const readAll = useReadAllNotices();
  async function ask() {
    const question = {
      title: t('notices.readAllQuestion'),
      message: t('notices.readAllHint'),
      confirmLabel: t('alerts.readAll'),
    };
    if (await confirm(question)) readAll.mutate(undefined, { onError: showError });
  }
  return (
    <Button
      variant="link"
      icon={CheckCheck}
      title={t('alerts.readAll')}
      loading={readAll.isPending}
      onPress={ask}
    />
  );
}

export default function NoticeListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { postNotices } = useAbilities();
  const [typed, setTyped] = useState(null);
  const searching = typed !== null;
  const q = useDebounced(typed?.trim() ?? '');
  const filter = NOTICE_FILTERS.includes(route.params?.filter) ? route.params.filter : 'all';
  const list = useNoticeList(filter, q);
  const unread = useHomeFigure('unreadNotices');
  const write = () => navigation.navigate('WriteNotice');

  // Those who post get their own notices in place of the few that wait for them, which Home shows too.
  const third = postNotices && filter !== 'unconfirmed' ? 'mine' : 'unconfirmed';
  const segments = ['all', 'unread', third].map((value) => ({
    value,
    label: t(`notices.filter.${value}`) + (value === 'unread' && unread > 0 ? ` ${unread}` : ''),
  }));

  const actions = [
    searching
      ? { icon: X, label: t('notices.closeSearch'), onPress: () => setTyped(null) }
      : { icon: Search, label: t('common.search'), onPress: () => setTyped('') },
    postNotices && { icon: SquarePen, label: t('notices.write.newTitle'), onPress: write },
  ];

  const top = (
    <>
      {searching && (
        <SearchBox autoFocus placeholder={t('notices.searchHint')} value={typed} onChangeText={setTyped} />
      )}
      <Segments
        label={t('notices.title')}
        options={segments}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
    </>
  );

  const empty = q
    ? { icon: SearchX, tone: 'neutral', title: t('common.noMatches'), message: t('notices.noMatchesHint') }
    : {
        icon: Megaphone,
        title: t(`notices.empty.${filter}`),
        message: t(`notices.emptyHint.${filter}`),
        action: postNotices &&
          ['all', 'mine'].includes(filter) && { label: t('notices.writeFirst'), onPress: write },
      };

  return (
    <Screen title={t('notices.title')} actions={actions} top={top} scroll={false}>
      <QueryList
        key={filter}
        query={list}
        empty={empty}
        header={
          list.partial ? (
            <Banner message={t('notices.onlyHeld')} />
          ) : (
            filter === 'unread' &&
            !q &&
            list.items.some((notice) => !notice.needsConfirmation) && <ReadAllButton />
          )
        }
        renderItem={({ item }) => (
          <NoticeCard
            notice={item}
            own={postNotices && item.authorId === user?.id}
            onPress={() => navigation.navigate('Notice', { noticeId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
