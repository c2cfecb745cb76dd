import { offThread } from '#platform/offThread.js';

const PREVIEW = new URL('./members/previewMembers.js', import.meta.url);

/** The preview of a converted model under other choices. It touches no geometry. */
export const chooseMembers = async ({ survey, choices, signal }) =>
  offThread(PREVIEW, 'previewStoredSurvey', { survey, choices }, { signal });
