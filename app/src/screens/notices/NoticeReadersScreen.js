import { readerState } from '@portal/rules/notices/readers.js';
import { BellRing, FileSpreadsheet, Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { doneIn, TallyCard } from '../../components/notices/TallyCard';
import { Pill } from '../../components/Pill';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { formatDateTime, joinParts } from '../../helpers/format';
import { exportReaders, useReaders, useRemindReaders, useTally } from '../../hooks/notices/useAuthoring';
import { useNotice } from '../../hooks/notices/useNotices';
import { showError, showToast } from '../../libs/toast';

const TONES = { confirmed: 'success', read: 'info', unread: 'neutral' };

function ReaderRow({ reader: { name, group, readAt, confirmedAt } }) {
  const { t } = useTranslation();
  const state = readerState({ readAt, confirmedAt });
  return (
    <Row
      start={<Avatar name={name} />}
      title={name}
      subtitle={joinParts(group, readAt && formatDateTime(confirmedAt ?? readAt))}
      status={<Pill tone={TONES[state]} label={t(`notices.readers.state.${state}`)} />}
    />
  );
}

function RemindButton({ noticeId, waiting }) {
  const { t } = useTranslation();
  const remind = useRemindReaders();
  const title = t('notices.readers.remind', { count: waiting });
  async function ask() {
    if (
      !(await confirm({
        title,
        message: t('notices.readers.remindHint'),
        confirmLabel: t('notices.readers.sendReminder'),
      }))
    )
      return;
    remind.mutate(noticeId, {
      onSuccess: ({ reminded }) => showToast(t('notices.readers.reminded', { count: reminded })),
      onError: showError,
    });
  }
  return <Button icon={BellRing} title={title} loading={remind.isPending} onPress={ask} />;
}

export default function NoticeReadersScreen({ route }) {
  const { t } = useTranslation();
  const { noticeId } = route.params;
  const [state, setState] = useState('waiting');
  const { data: notice } = useNotice(noticeId);
  const { data: tally } = useTally(noticeId);
  const readers = useReaders(noticeId, state);
  const known = Boolean(notice && tally);
  const done = known ? doneIn(notice, tally) : 0;
  const waiting = known ? tally.people - done : 0;

  const save = () =>
    exportReaders(noticeId, `${t('notices.readers.title')} - ${notice.title.slice(0, 50)}.xlsx`).catch(
      showError,
    );
  const segments = [
    { value: 'waiting', label: `${t('notices.readers.waiting')} ${waiting}` },
    {
      value: 'done',
      label: `${t(`notices.readers.state.${notice?.needsConfirmation ? 'confirmed' : 'read'}`)} ${done}`,
    },
  ];

  return (
    <Screen
      title={t('notices.readers.title')}
      subtitle={notice?.title}
      actions={[known && { icon: FileSpreadsheet, label: t('notices.readers.export'), onPress: save }]}
      scroll={false}
      footer={
        waiting > 0 && notice.status === 'published' && <RemindButton noticeId={noticeId} waiting={waiting} />
      }
    >
      <QueryList
        grouped
        query={readers}
        header={
          known && (
            <>
              <TallyCard notice={notice} tally={tally} />
              <Segments
                label={t('notices.readers.title')}
                options={segments}
                value={state}
                onChange={setState}
              />
            </>
          )
        }
        renderItem={({ item }) => <ReaderRow reader={item} />}
        empty={{ icon: Users, title: t(`notices.readers.empty.${state}`) }}
      />
    </Screen>
  );
}
