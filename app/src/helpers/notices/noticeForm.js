import { audienceFields, checkAudience, EVERYONE } from '@portal/rules/common/audience.js';
import { attachmentsInput } from '@portal/rules/common/files.js';
import { noticeFields } from '@portal/rules/notices/schemas.js';
import dayjs from 'dayjs';
import { z } from 'zod';
import { deviceDate } from '../schedule/deviceDays';

const { title, body, pinned, pinnedUntil, needsConfirmation } = noticeFields;

function checkMoment({ later, publishDate, publishTime }, check) {
  if (!later) return;
  const refuse = (field, message) => check.addIssue({ code: 'custom', path: [field], message });
  if (!publishDate) refuse('publishDate', 'publish_time_missing');
  else if (!publishTime) refuse('publishTime', 'publish_time_missing');
  else if (dayjs(`${publishDate}T${publishTime}`).isBefore(dayjs()))
    refuse('publishTime', 'publish_time_past');
}

/** Checks the form, and gives the body of `POST /notices`. */
export const noticeFormSchema = z
  .object({
    ...{ title, body, pinned, pinnedUntil, needsConfirmation, ...audienceFields },
    attachments: attachmentsInput,
    later: z.boolean(),
    publishDate: z.string().nullable(),
    publishTime: z.string().nullable(),
    announceAgain: z.boolean(),
  })
  .superRefine(checkAudience)
  .superRefine(checkMoment)
  .transform(({ attachments, later, publishDate, publishTime, ...notice }) => ({
    ...notice,
    attachmentKeys: attachments,
    publishAt: later ? dayjs(`${publishDate}T${publishTime}`).toISOString() : null,
  }));

const BLANK = {
  title: '',
  body: '',
  pinned: false,
  pinnedUntil: null,
  needsConfirmation: false,
  attachments: [],
  ...EVERYONE,
};

export function noticeFormValues(notice = BLANK) {
  const moment = notice.publishAt ? dayjs(notice.publishAt) : dayjs().add(1, 'day').hour(8).minute(0);
  return {
    ...Object.fromEntries(Object.keys(BLANK).map((name) => [name, notice[name]])),
    later: Boolean(notice.publishAt),
    publishDate: deviceDate(moment),
    publishTime: moment.format('HH:mm'),
    announceAgain: false,
  };
}
