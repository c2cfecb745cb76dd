// A phone has the whole app installed, and its store replaces it, so only the web twin has work to do.
export function useKeptApp() {}
