import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { AppProviders } from '@/components/root/AppProviders';
import type { Services } from '@/device/services';
import { FONTS } from '@/styles/typography';

const ROUTES = require.context('./app');

const FONT_ASSETS = {
  [FONTS.regular]: Nunito_500Medium,
  [FONTS.bold]: Nunito_700Bold,
  [FONTS.extraBold]: Nunito_800ExtraBold,
  [FONTS.mono]: SpaceMono_400Regular,
  ...Ionicons.font,
};

export function AppRoot({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
