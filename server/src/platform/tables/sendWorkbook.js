import { sendDocument } from '../http/sendDocument.js';
import { offThread } from '../offThread.js';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * Answers with an xlsx file, written on another thread. Call it from a `slow` route, after the transaction.
 * @param {{name: string, columns: {heading: string, type?: 'text'|'integer'|'number'|'date', width?: number}[],
 *   rows: unknown[][]}[]} sheets  A date is YYYY-MM-DD, and an empty cell null.
 */
export async function sendWorkbook(reply, fileName, sheets) {
  const bytes = await offThread(new URL('./writeWorkbook.js', import.meta.url), 'writeWorkbook', sheets);
  return sendDocument(reply, { name: fileName, type: XLSX, bytes });
}
