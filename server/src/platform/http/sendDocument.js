import contentDisposition from 'content-disposition';

/** Answers with a file made for this request, to be saved under `name`. */
export const sendDocument = (reply, { name, type, bytes }) =>
  reply
    .type(type)
    .header('content-disposition', contentDisposition(name.replace(/[/\\]/g, '-')))
    .header('cache-control', 'private, no-store')
    .send(Buffer.from(bytes));
