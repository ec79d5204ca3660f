/** Says whether it used the key. `key` is lower case, such as `arrowdown`, `z` or `mod+enter`. */
export type ShortcutHandler = (key: string) => boolean;

/** React Native reports no hardware keys outside a text field. The system's own focus keys still work. */
export const hasShortcuts = (): boolean => false;

export const onShortcut: (handler: ShortcutHandler) => () => void = () => () => undefined;
