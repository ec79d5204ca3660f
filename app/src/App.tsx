import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost, Icon, ToastHost, type IconName } from './components';
import { InputRoot } from './device/keyboard';
import { Gate } from './routes/Gate';
import { DataProvider } from './services/DataProvider';
import { paperTheme } from './theme/libraries';

/** The few icons that Paper's calendar asks for by name, so that no icon font is needed. */
const PAPER_ICONS: Record<string, IconName> = {
  'chevron-left': 'back',
  'chevron-right': 'forward',
  'chevron-up': 'up',
  'menu-up': 'up',
  close: 'close',
};

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color }) => <Icon name={PAPER_ICONS[String(name)] ?? 'down'} size={18} color={color} />,
};

/** Tests hand in a `platform` of their own. */
export function App({ platform }: Pick<ComponentProps<typeof DataProvider>, 'platform'>): ReactElement {
  return (
    <InputRoot>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <DataProvider platform={platform}>
            <StatusBar style="dark" />
            <Gate />
            <ConfirmHost />
            <ToastHost />
          </DataProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}
