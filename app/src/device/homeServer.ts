/** The server that delivered the app. An installed app has none, and asks. */
export const homeServer = (): string | null => null;
