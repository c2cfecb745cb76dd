import { useTranslation } from 'react-i18next';
import { formatAgo, joinParts } from '../../helpers/format';
import { audienceText, tallyText } from '../../helpers/notices/wording';
import { useTally } from '../../hooks/notices/useAuthoring';
import { makeStyles } from '../../hooks/useTheme';
import { UnreadDot } from '../alerts/UnreadDot';
import { Card } from '../Card';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { NoticePills } from './NoticePills';

/** `own` adds how many have confirmed, which only the author sees. */
export function NoticeCard({ notice, own, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counted = own && notice.needsConfirmation && notice.status === 'published';
  const { data: tally } = useTally(notice.id, counted);
  const facts = joinParts(
    notice.authorDepartment,
    notice.publishedAt && formatAgo(notice.publishedAt),
    notice.editedAt && t('notices.edited'),
    (notice.audience !== 'all' || notice.audienceName) && t('notices.to', { audience: audienceText(notice) }),
    notice.attachments.length > 0 && t('notices.files', { count: notice.attachments.length }),
    counted && tally && tallyText(notice, tally),
  );
  return (
    <Card onPress={onPress} style={styles.card}>
      <NoticePills notice={notice} />
      <Inline align="flex-start">
        <Text variant={notice.read ? 'body' : 'strong'} numberOfLines={3} style={styles.title}>
          {notice.title}
        </Text>
        {!notice.read && <UnreadDot style={styles.dot} />}
      </Inline>
      {Boolean(notice.excerpt) && (
        <Text variant="label" color="neutral" numberOfLines={2} style={styles.excerpt}>
          {notice.excerpt}
        </Text>
      )}
      <Text variant="caption">{facts}</Text>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  card: { gap: 6 },
  title: { flex: 1 },
  dot: { marginTop: 6 },
  excerpt: { fontWeight: '400', lineHeight: 20 },
}));
