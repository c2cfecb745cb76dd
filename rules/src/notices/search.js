const fold = (text) => text.normalize('NFKC').toLowerCase();

/** The form in which a notice is searched. Korean spacing varies by writer, so it is left out. */
export const searchTextOf = (title, plainBody) =>
  [title, plainBody].map((text) => fold(text).replace(/([가-힣])\s+(?=[가-힣])/g, '$1')).join('\n');

/** A notice is found when its search text holds every one of these. */
export const searchTermsOf = (query) => fold(query).split(/\s+/).filter(Boolean);
