import { CalendarDays, Megaphone, Stamp } from 'lucide-react-native';

export const CATEGORY_LOOKS = {
  approval: { icon: Stamp, tone: 'accent' },
  notice: { icon: Megaphone, tone: 'danger' },
  schedule: { icon: CalendarDays, tone: 'info' },
};
