export const ALERT_CATEGORIES = ['approval', 'notice', 'schedule'];
