/** A closed page runs nothing. */
export const defineBackgroundTask = () => ({ start: async () => {}, stop: async () => {} });
