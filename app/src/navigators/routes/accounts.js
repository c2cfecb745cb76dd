import { LayoutGrid } from 'lucide-react-native';

export default [
  {
    name: 'SignIn',
    path: 'sign-in',
    public: true,
    load: () => import('../../screens/accounts/SignInScreen'),
  },
  {
    name: 'More',
    path: 'more',
    tab: { icon: LayoutGrid, label: 'accounts.more.title' },
    load: () => import('../../screens/accounts/MoreScreen'),
  },
  { name: 'Missing', path: 'missing', load: () => import('../../screens/MissingScreen') },
];
