import { useService } from './context';
import { onlineOf, type Online } from './online';
import { writesOf, type Writes } from './writes';

export const useWrites = (): Writes => useService(writesOf);

export const useOnline = (): Online => useService(onlineOf);
