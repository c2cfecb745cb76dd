import { useNavigation } from '@react-navigation/native';
import { BadgeAlert, Megaphone, Pin } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatAgo, joinParts } from '../../../helpers/format';
import { useWithReceipts } from '../../../hooks/notices/useReceipts';
import { Row } from '../../Row';
import { RowGroup } from '../../RowGroup';
import { SectionTitle } from '../../SectionTitle';
import { UnreadDot } from '../UnreadDot';

function NoticeRow({ notice, icon, tone }) {
  const navigation = useNavigation();
  return (
    <Row
      icon={icon}
      tone={tone}
      title={notice.title}
      subtitle={joinParts(notice.authorDepartment, formatAgo(notice.publishedAt))}
      end={!notice.read && <UnreadDot />}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
    />
  );
}

/** These stay until they are confirmed. */
export function ToConfirm({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useWithReceipts(home.noticesToConfirm).filter((notice) => !notice.confirmedAt);
  if (notices.length === 0 && !home.moreToConfirm) return null;
  const more = {
    label: t('home.seeAll'),
    onPress: () => navigation.navigate('Notices', { filter: 'unconfirmed' }),
  };
  return (
    <>
      <SectionTitle title={t('notices.pleaseConfirm')} link={home.moreToConfirm && more} />
      <RowGroup>
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} icon={BadgeAlert} tone="danger" />
        ))}
      </RowGroup>
    </>
  );
}

export function LatestNotices({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shownAbove = (notice) => home.noticesToConfirm.some(({ id }) => id === notice.id);
  const notices = useWithReceipts(home.latestNotices).filter(
    (notice) => notice.confirmedAt || !shownAbove(notice),
  );
  if (notices.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('notices.title')}
        link={{ label: t('home.allNotices'), onPress: () => navigation.navigate('Notices') }}
      />
      <RowGroup>
        {notices.map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            icon={notice.pinned ? Pin : Megaphone}
            tone={notice.pinned ? 'accent' : 'neutral'}
          />
        ))}
      </RowGroup>
    </>
  );
}
