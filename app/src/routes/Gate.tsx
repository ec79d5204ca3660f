import { useLayoutEffect, type ReactElement } from 'react';
import { markPageLanguage } from '../device/browserPage';
import { deviceLanguage } from '../device/region';
import { i18n, isLanguage } from '../locales';
import { NoAccessScreen } from '../pages/auth/NoAccessScreen';
import { ServerScreen } from '../pages/auth/ServerScreen';
import { SetupScreen } from '../pages/auth/SetupScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { DeviceUnavailable } from '../pages/sync/DeviceUnavailable';
import { useSession } from '../services/core';
import { Workspace } from './Workspace';

/** Shows the app to a member, and the step that is missing to anyone else. A link waits until they are in. */
export function Gate(): ReactElement | null {
  const { phase, preferences } = useSession();
  const language = isLanguage(preferences.language) ? preferences.language : deviceLanguage();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    markPageLanguage(language);
  }, [language]);

  switch (phase) {
    case 'starting':
      return null;
    case 'otherTab':
    case 'storageFailed':
      return <DeviceUnavailable />;
    case 'needsServer':
      return <ServerScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'noMembership':
      return <NoAccessScreen />;
    case 'needsSetup':
      return <SetupScreen />;
    case 'ready':
      return <Workspace />;
  }
}
