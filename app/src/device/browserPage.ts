// What only a browser's page has: an address bar, and a tab that can be closed.

/** Where the app's links start. */
export const LINK_BASE: string = '';

/** The one-time code in the link that opened the app. */
export const codeInLink = (): string | null => null;

export function clearAddressBar(): void {}

/** Asks before the page closes, until the returned function is called. */
export const askBeforeClosing = (): (() => void) => () => undefined;

export const markPageLanguage: (language: string) => void = () => undefined;
