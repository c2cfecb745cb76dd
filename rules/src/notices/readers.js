export const readerState = ({ readAt, confirmedAt }) =>
  confirmedAt ? 'confirmed' : readAt ? 'read' : 'unread';
