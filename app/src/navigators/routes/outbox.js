import { CloudUpload } from 'lucide-react-native';
import { useUnsentCount } from '../../hooks/useOutbox';

export default [
  {
    name: 'WaitingUploads',
    path: 'waiting',
    menu: {
      group: 'device',
      order: 20,
      icon: CloudUpload,
      tone: 'info',
      title: 'outbox.title',
      hint: 'outbox.hint',
      useBadge: useUnsentCount,
    },
    load: () => import('../../screens/outbox/WaitingUploadsScreen'),
  },
];
