import { useTranslation } from 'react-i18next';
import { formatAgo, joinParts } from '../../helpers/format';
import { tallyText } from '../../helpers/notices/wording';
import { Card } from '../Card';
import { Inline } from '../Inline';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export const doneIn = (notice, tally) => (notice.needsConfirmation ? tally.confirmed : tally.read);

/** For the author: how far a notice has got. */
export function TallyCard({ notice, tally, onPress }) {
  const { t } = useTranslation();
  const summary = tallyText(notice, tally);
  const more = joinParts(
    notice.needsConfirmation && tallyText({}, tally),
    tally.remindedAt && t('notices.readers.remindedAt', { when: formatAgo(tally.remindedAt) }),
  );
  return (
    <Card onPress={onPress}>
      <Inline spread wrap>
        <Text variant="strong">{summary}</Text>
        {onPress && (
          <Text variant="label" color="accent">
            {t('notices.readers.seeWho')}
          </Text>
        )}
      </Inline>
      <ProgressBar
        tone="success"
        height={8}
        label={summary}
        value={doneIn(notice, tally) / (tally.people || 1)}
      />
      {Boolean(more) && <Text variant="caption">{more}</Text>}
    </Card>
  );
}
