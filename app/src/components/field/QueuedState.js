import { useTranslation } from 'react-i18next';
import { errorText } from '../../helpers/errors';
import { useSendingProgress } from '../../hooks/useOutbox';
import { showError } from '../../libs/toast';
import { isStuck } from '../../sync/outbox/order';
import { retryEntry } from '../../sync/outbox/outbox';
import { Button } from '../Button';
import { Inline } from '../Inline';
import { Pill } from '../Pill';
import { Text } from '../Text';

/** Where a record stands in the outbox. A failed or refused one says why, and can be tried again. */
export function QueuedState({ entry }) {
  const { t } = useTranslation();
  const isSending = useSendingProgress(entry.id) !== undefined || entry.status === 'sent';
  const stuck = isStuck(entry);
  const retry = () => retryEntry(entry.id).catch(showError);
  return (
    <>
      <Inline spread wrap>
        <Pill
          label={t(`outbox.states.${isSending ? 'sending' : entry.status}`)}
          tone={stuck ? 'danger' : 'info'}
        />
        {stuck && <Button compact variant="secondary" title={t('common.retry')} onPress={retry} />}
      </Inline>
      {stuck && entry.problem && (
        <Text role="alert" variant="caption" color="danger">
          {errorText(entry.problem)}
        </Text>
      )}
    </>
  );
}
