import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../helpers/errors';
import { formatBytes, formatDateTime, joinParts } from '../../helpers/format';
import { useSendingProgress } from '../../hooks/useOutbox';
import { showError } from '../../libs/toast';
import { isStuck } from '../../sync/outbox/order';
import { discardEntry, retryEntry } from '../../sync/outbox/outbox';
import { Button } from '../Button';
import { Card } from '../Card';
import { confirm } from '../dialogs';
import { Inline } from '../Inline';
import { Pill } from '../Pill';
import { RefusedMembers } from '../production/RefusedMembers';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

const TONES = {
  waiting: 'neutral',
  blocked: 'warning',
  sending: 'info',
  failed: 'danger',
  refused: 'danger',
  partly: 'warning',
};

const titleOf = ({ label, file }) =>
  label ? i18next.t(label.key, label.values) : (file?.name ?? i18next.t('outbox.change'));

/** One entry of the outbox. `blocked` says that it waits for a stuck one; `dependants` would go with it. */
export function EntryCard({ entry, blocked, dependants }) {
  const { t } = useTranslation();
  const progress = useSendingProgress(entry.id);
  const { id, problem, partly, file } = entry;
  const title = titleOf(entry);
  const someWent =
    partly && (problem.code === 'pieces_short' || problem.details?.count < problem.details?.total);
  const state =
    (progress !== undefined && 'sending') || (someWent && 'partly') || (blocked && 'blocked') || entry.status;

  async function discard() {
    const question = {
      title: t('outbox.discardQuestion'),
      message: [title, dependants > 0 && t('outbox.discardsOthers', { count: dependants })]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('common.discard'),
      danger: true,
    };
    if (!partly && !(await confirm(question))) return;
    if (!(await discardEntry(id))) showError({ code: 'already_sending' });
  }

  return (
    <Card>
      <Inline spread align="flex-start" gap="md">
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption">
            {joinParts(formatDateTime(entry.createdAt), file?.size && formatBytes(file.size))}
          </Text>
        </View>
        <Pill label={t(`outbox.states.${state}`)} tone={TONES[state]} />
      </Inline>
      {state === 'sending' && file && <ProgressBar value={progress} label={title} height={6} />}
      {state === 'blocked' && <Text variant="caption">{t('outbox.blockedHint')}</Text>}
      {problem && state !== 'sending' && (
        <Text variant="caption" color={isStuck(entry) ? 'danger' : 'muted'}>
          {errorText(problem)}
        </Text>
      )}
      {problem?.code === 'members_refused' && (
        <RefusedMembers projectId={entry.meta.projectId} refusals={problem.details.members} />
      )}
      {(isStuck(entry) || !entry.tried) && (
        <Inline style={styles.buttons}>
          <Button
            compact
            variant={isStuck(entry) ? 'neutral' : 'link'}
            title={t(partly ? 'outbox.dismiss' : 'common.discard')}
            onPress={() => discard().catch(showError)}
          />
          {isStuck(entry) && !partly && (
            <Button
              compact
              variant="secondary"
              title={t('common.retry')}
              onPress={() => retryEntry(id).catch(showError)}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 }, buttons: { justifyContent: 'flex-end' } });
