// Capitals, digits and these signs fit a QR code's dense mode, which gives larger dots on the same label.
const PREFIX = 'MEMBER:';
const LABEL = /^MEMBER.([0-9A-F]{8}).([0-9A-F]{4}).([0-9A-F]{4}).([0-9A-F]{4}).([0-9A-F]{12})$/i;

/** A label carries the member's permanent id, so it outlives revisions. */
export const labelTextOf = (memberId) => PREFIX + memberId.toUpperCase();

/** Any sign may stand between the parts: a handheld scanner types them in the keyboard's own layout. */
export const memberIdIn = (text) => LABEL.exec(text.trim())?.slice(1).join('-').toLowerCase() ?? null;
