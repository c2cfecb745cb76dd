import { Box, Camera, ClipboardCheck, Ellipsis, Pencil } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showActions } from '../../components/dialogs';
import { MemberRecords } from '../../components/field/MemberRecords';
import { Inline } from '../../components/Inline';
import { MemberFacts, MemberRelations } from '../../components/production/MemberFacts';
import { MemberHistory } from '../../components/production/MemberHistory';
import { MemberHolds } from '../../components/production/MemberHolds';
import { pieceName } from '../../components/production/memberTexts';
import { ScreenTiles, useScreenLinks } from '../../components/production/ScreenTiles';
import { chooseStage, moveForward, nextStageOf } from '../../components/production/stageActions';
import { useMemberActions } from '../../components/production/useMemberActions';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { formatDay } from '../../helpers/format';
import { useMember, useMembersWrite } from '../../hooks/production/useMembers';
import { useProjectAbilities } from '../../hooks/production/useProjectAbilities';
import { useMakeTodo } from '../../hooks/schedule/useMakeTodo';
import { showError } from '../../libs/toast';

// Each opens its screen with `{projectId, memberId}`, and shows only to people who have that screen.
const MODEL = { screen: 'Model', icon: Box, label: 'members.showIn3d' };
const RECORDS = [
  { screen: 'AddPhoto', icon: Camera, label: 'members.addPhoto' },
  { screen: 'AddInspection', icon: ClipboardCheck, label: 'members.addInspection' },
];
const EDIT = { screen: 'MemberForm', icon: Pencil, label: 'members.edit' };

function StageButtons({ store, member }) {
  const { t } = useTranslation();
  const next = nextStageOf([member]);
  const isShipped = member.stage === 'shipped';
  return (
    <Inline>
      {next && (
        <Button
          grow
          title={t('members.markAs', { stage: next })}
          onPress={() => moveForward(store, [member], next)}
        />
      )}
      <Button
        grow={!next}
        variant="secondary"
        title={t(isShipped ? 'members.recordReturn' : 'members.changeStage')}
        onPress={() => chooseStage(store, [member])}
      />
    </Inline>
  );
}

function RetiredBanner({ member, canRestore }) {
  const { t } = useTranslation();
  const restoration = useMembersWrite(member.projectId, 'restore');
  const restore = () => restoration.mutateAsync({ memberIds: [member.id] }).catch(showError);
  return (
    <Banner
      tone="warning"
      title={t('members.retiredOn', { when: formatDay(member.retiredAt) })}
      message={t('members.retireHint')}
      action={canRestore ? { label: t('members.restore'), onPress: restore } : undefined}
    />
  );
}

export default function MemberScreen({ route }) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useMember(memberId, route.params.projectId);
  const { data: member, record, store } = query;
  const { project } = store;
  const params = { projectId: project?.id, memberId };
  const isCurrent = Boolean(store.byId?.(memberId));
  const abilities = useProjectAbilities(project);
  const can = isCurrent ? abilities : {};
  const { actionsFor, sheets } = useMemberActions(store);
  const makeTodo = useMakeTodo({ path: `/members/${member?.id}`, label: member && pieceName(member) });
  const menu = [
    ...useScreenLinks([can.manageProduction && EDIT], params),
    ...(isCurrent ? actionsFor([member]) : []),
    ...(member ? [makeTodo] : []),
  ];
  const hasButtons = can.writeField && (member.stage !== 'shipped' || can.liftHolds);

  return (
    <Screen
      title={member?.mark ?? t('members.one')}
      subtitle={project?.name}
      actions={[
        menu.length > 0 && {
          icon: Ellipsis,
          label: t('common.options'),
          onPress: () => showActions({ title: pieceName(member), actions: menu }),
        },
      ]}
      onRefresh={query.refetch}
      footer={hasButtons && <StageButtons store={store} member={member} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            {member.retiredAt && <RetiredBanner member={member} canRestore={abilities.manageProduction} />}
            <MemberHolds store={store} member={member} record={record} />
            <MemberFacts member={member} />
            {isCurrent && (
              <>
                <ScreenTiles
                  links={[project.modelFileKey && MODEL, ...(can.writeField ? RECORDS : [])]}
                  params={params}
                />
                <MemberRelations store={store} member={member} />
              </>
            )}
            {project && <MemberRecords projectId={project.id} member={member} />}
            <MemberHistory member={member} record={record} shipments={store.shipments} />
          </>
        )}
      </QueryState>
      {isCurrent && sheets}
    </Screen>
  );
}
