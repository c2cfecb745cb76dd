import { useTranslation } from 'react-i18next';
import { joinParts } from '../../helpers/format';
import { noticeFormSchema } from '../../helpers/notices/noticeForm';
import { useSession } from '../../hooks/accounts/useSession';
import { useAudienceChoices } from '../../hooks/alerts/useAudiences';
import { Reach } from '../alerts/AudienceField';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { NoticeArticle } from './NoticeArticle';

function audienceNameOf({ departmentId, projectId, partnerCompanyId }, choices = {}) {
  const all = Object.values(choices).flat();
  return joinParts(
    ...[departmentId, projectId, partnerCompanyId].map((id) => all.find((item) => item.id === id)?.name),
  );
}

/** The last look before a notice goes out, with how many people it will reach. */
export function NoticePreview({ values, published, sending, onSend, onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { data: choices } = useAudienceChoices();
  const publishAt = noticeFormSchema.safeParse(values).data?.publishAt;
  const notice = {
    ...values,
    publishAt,
    status: publishAt ? 'scheduled' : 'published',
    authorName: user.name,
    audienceName: audienceNameOf(values, choices),
  };
  const action = published ? 'saveChanges' : values.later ? 'schedule' : 'publish';
  const footer = (
    <>
      <Reach audience={values} />
      <Button title={t(`notices.write.${action}`)} loading={sending} onPress={onSend} />
    </>
  );
  return (
    <Sheet title={t('notices.write.preview')} onClose={onClose} footer={footer}>
      <NoticeArticle notice={notice} />
    </Sheet>
  );
}
