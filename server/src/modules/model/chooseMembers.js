import { runInThread } from './threads/runInThread.js';

/** The preview of a converted model under other choices. It touches no geometry. */
export const chooseMembers = ({ survey, choices, signal }) =>
  runInThread('choose', { survey, choices }, { signal });
