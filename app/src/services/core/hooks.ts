import { useService } from './context';
import { onlineOf, type Online } from './online';

export const useOnline = (): Online => useService(onlineOf);
