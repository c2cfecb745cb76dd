import { Flame, ListChecks, Megaphone, Stamp } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../helpers/format';
import { useScreens } from '../../../hooks/useScreens';
import { openLink } from '../../../libs/links';
import { FigureCard, FigureRow } from '../../FigureCard';

// One line for each card. It shows for those who have its `screen`.
const FIGURES = [
  {
    field: 'pendingApprovals',
    icon: Stamp,
    tone: 'accent',
    label: 'approvals.title',
    screen: 'Approvals',
    link: '/approvals',
  },
  {
    field: 'openTodos',
    icon: ListChecks,
    tone: 'info',
    label: 'home.todos',
    screen: 'Schedule',
    link: '/schedule?view=todos',
  },
  {
    field: 'unreadNotices',
    icon: Megaphone,
    tone: 'danger',
    label: 'home.unread',
    screen: 'Notices',
    link: '/notices',
  },
  {
    field: 'streak',
    icon: Flame,
    tone: 'success',
    label: 'lessons.streakLabel',
    screen: 'Lesson',
    link: '/daily-english',
  },
];

export function Figures({ home }) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <FigureRow>
      {FIGURES.filter(({ screen }) => screens.some(({ name }) => name === screen)).map(
        ({ field, icon, tone, label, link }) => (
          <FigureCard
            key={field}
            icon={icon}
            tone={tone}
            value={formatNumber(home[field])}
            label={t(label)}
            onPress={() => openLink(link)}
          />
        ),
      )}
    </FigureRow>
  );
}
