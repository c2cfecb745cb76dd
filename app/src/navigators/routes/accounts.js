import { HardDrive, LayoutGrid } from 'lucide-react-native';
import { useWaitingSignups } from '../../hooks/accounts/useSignups';
import SignInScreen from '../../screens/accounts/SignInScreen';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    public: true,
    // The one screen in the first download.
    load: async () => ({ default: SignInScreen }),
  },
  {
    name: 'Signup',
    path: 'request-account',
    public: true,
    load: () => import('../../screens/accounts/SignupScreen'),
  },
  {
    name: 'SignupStatus',
    path: 'request-status',
    public: true,
    load: () => import('../../screens/accounts/SignupStatusScreen'),
  },
  {
    name: 'RedeemCode',
    path: 'one-time-code',
    public: true,
    load: () => import('../../screens/accounts/RedeemCodeScreen'),
  },
  {
    name: 'More',
    path: 'more',
    tab: { icon: LayoutGrid, label: 'accounts.more.title', useBadge: useWaitingSignups },
    load: () => import('../../screens/accounts/MoreScreen'),
  },
  { name: 'Account', path: 'account', load: () => import('../../screens/accounts/AccountScreen') },
  { name: 'Devices', path: 'account/devices', load: () => import('../../screens/accounts/DevicesScreen') },
  {
    name: 'Storage',
    path: 'storage',
    menu: {
      group: 'device',
      order: 80,
      icon: HardDrive,
      tone: 'success',
      title: 'accounts.storage.title',
      hint: 'accounts.storage.menuHint',
    },
    load: () => import('../../screens/accounts/StorageScreen'),
  },
  { name: 'Missing', path: 'missing', load: () => import('../../screens/MissingScreen') },
];
