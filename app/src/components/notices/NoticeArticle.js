import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateTime, joinParts } from '../../helpers/format';
import { audienceText } from '../../helpers/notices/wording';
import { AttachmentList } from '../attachments/AttachmentList';
import { Avatar } from '../Avatar';
import { Divider } from '../Divider';
import { Inline } from '../Inline';
import { Text } from '../Text';
import { NoticePills } from './NoticePills';

const PlainText = ({ text }) => <Text selectable>{text}</Text>;

/** The parser stays out of a browser's first download. Screens fetch it with themselves, for use offline. */
export const loadFormatting = () => import('./FormattedText').catch(() => ({ default: PlainText }));
const FormattedText = lazy(loadFormatting);

/** A notice as its readers see it, also in the author's preview. */
export function NoticeArticle({ notice }) {
  const { t } = useTranslation();
  const { publishedAt, editedAt } = notice;
  return (
    <>
      <NoticePills notice={notice} detailed />
      <Text variant="title" heading selectable>
        {notice.title}
      </Text>
      <Inline gap="md">
        <Avatar name={notice.authorName} />
        <View style={styles.byline}>
          <Text variant="label">{joinParts(notice.authorName, notice.authorDepartment)}</Text>
          <Text variant="caption">
            {joinParts(
              publishedAt && formatDateTime(publishedAt),
              t('notices.to', { audience: audienceText(notice) }),
              editedAt && t('notices.editedAt', { when: formatDateTime(editedAt) }),
            )}
          </Text>
        </View>
      </Inline>
      <Divider inset={0} />
      <Suspense>
        <FormattedText text={notice.body} />
      </Suspense>
      <AttachmentList files={notice.attachments} />
    </>
  );
}

const styles = StyleSheet.create({ byline: { flex: 1 } });
