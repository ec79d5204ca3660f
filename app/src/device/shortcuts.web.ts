import type { ShortcutHandler } from './shortcuts';

/** A fine pointer is the best sign that there is a keyboard too. */
export const hasShortcuts = (): boolean => matchMedia('(any-pointer: fine)').matches;

/** Keys that are typed into a field or a dialog are left alone, but Escape leaves the field. */
export function onShortcut(handler: ShortcutHandler): () => void {
  function listen(event: KeyboardEvent): void {
    if (event.altKey || event.isComposing || document.querySelector('[aria-modal="true"]')) return;
    const name = event.key.toLowerCase();
    const field = event.target instanceof Element && event.target.closest<HTMLElement>('input, textarea');
    if (field && name !== 'escape') return;
    if (field) field.blur();
    // A held key may run down a list, but must not answer all of it.
    if (event.repeat && !name.startsWith('arrow')) return;
    if (handler(event.ctrlKey || event.metaKey ? `mod+${name}` : name)) event.preventDefault();
  }
  // Text inputs stop their key events from bubbling.
  document.addEventListener('keydown', listen, true);
  return () => document.removeEventListener('keydown', listen, true);
}
