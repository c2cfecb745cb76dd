/** Query options for what must be current and is never stored on the device: other people's accounts. */
export const UNKEPT = { meta: { persist: false }, staleTime: 0, gcTime: 60_000 };
