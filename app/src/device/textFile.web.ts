import type { FilePart } from './contracts';

export const textFile = (text: string): FilePart => new Blob([text], { type: 'text/plain' });
