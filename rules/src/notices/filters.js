export const NOTICE_FILTERS = ['all', 'unread', 'unconfirmed', 'mine'];
