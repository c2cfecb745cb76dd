import { Languages, LogOut, SunMoon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { MenuRoute } from '../../components/accounts/MenuRoute';
import { PreferenceRow } from '../../components/accounts/PreferenceRow';
import { Avatar } from '../../components/Avatar';
import { confirm } from '../../components/dialogs';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { affiliationOf } from '../../helpers/accounts';
import { joinParts } from '../../helpers/format';
import { LANGUAGES } from '../../helpers/i18n';
import { useSession, useSignOut } from '../../hooks/accounts/useSession';
import { useOutboxSummary } from '../../hooks/useOutbox';
import { useScreens } from '../../hooks/useScreens';
import { showError } from '../../libs/toast';

function SignOutRow() {
  const { t } = useTranslation();
  const { waiting, stuck } = useOutboxSummary();
  const signOut = useSignOut();

  async function ask() {
    const count = waiting + stuck;
    const agreed = await confirm({
      title: t('accounts.signOut.question'),
      message: count > 0 ? t('accounts.signOut.unsent', { count }) : t('accounts.signOut.hint'),
      confirmLabel: t('accounts.signOut.title'),
      danger: true,
    });
    if (agreed) signOut.mutate(undefined, { onError: showError });
  }

  return <Row danger icon={LogOut} title={t('accounts.signOut.title')} chevron={false} onPress={ask} />;
}

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const screens = useScreens();
  const rowsOf = (group) =>
    screens
      .filter(({ menu }) => menu?.group === group)
      .sort((a, b) => (a.menu.order ?? 50) - (b.menu.order ?? 50))
      .map((route) => <MenuRoute key={route.name} route={route} />);

  return (
    <Screen title={t('accounts.more.title')} subtitle={user.company.name}>
      <RowGroup>
        <Row
          start={<Avatar name={user.name} size={52} />}
          title={user.name}
          subtitle={joinParts(user.loginId, affiliationOf(user))}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
      <RowGroup label={t('accounts.more.work')}>{rowsOf('work')}</RowGroup>
      <RowGroup label={t('accounts.more.admin')}>{rowsOf('admin')}</RowGroup>
      <RowGroup label={t('accounts.company.title')}>{rowsOf('company')}</RowGroup>
      <RowGroup label={t('accounts.more.device')}>
        {rowsOf('device')}
        <PreferenceRow
          name="language"
          icon={Languages}
          tone="info"
          title={t('accounts.more.language')}
          labels={LANGUAGES}
        />
        <PreferenceRow
          name="appearance"
          icon={SunMoon}
          tone="painted"
          title={t('accounts.more.appearance')}
          labels={{ light: t('accounts.more.light'), dark: t('accounts.more.dark') }}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
