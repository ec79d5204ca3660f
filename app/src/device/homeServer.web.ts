/** The server that delivered the app. The development server has no API, so there the app asks. */
export const homeServer = (): string | null => (__DEV__ ? null : window.location.origin);
