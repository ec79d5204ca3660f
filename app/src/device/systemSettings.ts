import { Linking } from 'react-native';

/** Opens this app's page in the device's Settings. Null where there is no such page. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
