import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/device/deviceServices';

function App(): ReactElement {
  return <AppRoot services={deviceServices} />;
}

// AppRoot hides the splash screen when the fonts have loaded.
void preventAutoHideAsync();
registerRootComponent(App);
