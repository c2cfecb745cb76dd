import { idsOf } from '@portal/rules/production/steps.js';
import { Box } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { MemberBrowser } from '../../components/production/MemberBrowser';
import { someMembers } from '../../components/production/memberTexts';
import { useMemberList } from '../../hooks/production/useMemberList';
import { useProjectStore } from '../../hooks/production/useProjectStore';
import { useHasScreen } from '../../hooks/useScreens';

/** The members behind a figure. Its params are `projectId` and any filter of `findMembers`. */
export default function MembersScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { projectId, ...filter } = route.params;
  const store = useProjectStore(projectId);
  const list = useMemberList(store, filter);
  const hasModel = useHasScreen('Model') && store.project?.modelFileKey && list.found.length > 0;
  const showIn3d = () =>
    navigation.navigate('Model', { projectId, memberIds: idsOf(list.found), title: someMembers(list.found) });

  return (
    <MemberBrowser
      store={store}
      list={list}
      title={t('members.title')}
      subtitle={store.project?.name}
      actions={[hasModel && { icon: Box, label: t('members.showIn3d'), onPress: showIn3d }]}
    />
  );
}
