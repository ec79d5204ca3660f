export const LINK_BASE: string = '/app';

export const codeInLink = (): string | null => new URLSearchParams(location.search).get('code');

export function clearAddressBar(): void {
  history.replaceState(null, '', `${LINK_BASE}/`);
}

export function askBeforeClosing(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
