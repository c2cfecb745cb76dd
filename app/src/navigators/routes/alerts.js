import { BellRing, House } from 'lucide-react-native';
import { useAlertSettingsHint } from '../../hooks/alerts/useAlertSettings';
import { useAlertBadge } from '../../hooks/alerts/useHome';

export default [
  {
    name: 'Home',
    path: 'home',
    tab: { icon: House, label: 'home.title', useBadge: useAlertBadge },
    load: () => import('../../screens/alerts/HomeScreen'),
  },
  { name: 'Alerts', path: 'alerts', load: () => import('../../screens/alerts/InboxScreen') },
  {
    name: 'AlertSettings',
    path: 'alerts/settings',
    menu: {
      group: 'device',
      order: 10,
      icon: BellRing,
      tone: 'warning',
      title: 'alerts.settings.title',
      useHint: useAlertSettingsHint,
    },
    load: () => import('../../screens/alerts/AlertSettingsScreen'),
  },
];
