import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';

import { createBrowserServices } from './browserServices';
import { Workbench } from './Workbench';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/device/services';

const MIN_WORKBENCH_WIDTH = 800;

function PhoneApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void createBrowserServices().then(setServices), []);
  return services && <AppRoot services={services} />;
}

// The workbench loads this same page in a phone-sized iframe, where it runs PhoneApp.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : PhoneApp);
