import { getRandomValues } from 'expo-crypto';
import { v4 as uuidV4 } from 'uuid';

// Not `randomUUID`, which browsers withhold from a page served over plain HTTP.
export const newId = (): string => uuidV4({ random: getRandomValues(new Uint8Array(16)) });
