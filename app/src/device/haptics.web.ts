/** A browser can only buzz, which is too loud for a ward. */
export function tick(): void {}
