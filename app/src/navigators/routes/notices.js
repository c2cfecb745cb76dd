import { Megaphone } from 'lucide-react-native';
import { useHomeFigure } from '../../hooks/alerts/useHome';

const roles = ['notice.post'];
const useUnreadNotices = () => useHomeFigure('unreadNotices');

export default [
  {
    name: 'Notices',
    path: 'notices',
    menu: {
      group: 'work',
      order: 10,
      icon: Megaphone,
      tone: 'danger',
      title: 'notices.title',
      hint: 'notices.menuHint',
      useBadge: useUnreadNotices,
    },
    load: () => import('../../screens/notices/NoticeListScreen'),
  },
  {
    name: 'WriteNotice',
    path: 'write-notice',
    roles,
    load: () => import('../../screens/notices/WriteNoticeScreen'),
  },
  { name: 'Notice', path: 'notices/:noticeId', load: () => import('../../screens/notices/NoticeScreen') },
  {
    name: 'NoticeReaders',
    path: 'notices/:noticeId/readers',
    roles,
    load: () => import('../../screens/notices/NoticeReadersScreen'),
  },
];
