import { createTurns } from '../helpers/concurrency';

// A phone runs one copy of the app, so there is nobody to tell.
export const withLock = createTurns();
export const tellOtherTabs = () => {};
export const onOtherTab = () => () => {};
