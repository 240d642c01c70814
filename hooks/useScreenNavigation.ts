import { type Href, router, useNavigation } from 'expo-router';
import { Keyboard } from 'react-native';

import { useStableCallback } from './useStableCallback';

interface ScreenNavigation {
  openRoute: (href: Href) => void;
  goBack: () => void;
}

/** Navigation that a screen ignores once it has lost focus, so that a double tap acts once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();

  const openRoute = useStableCallback((href: Href) => {
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    router.navigate(href);
  });

  const goBack = useStableCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  });

  return { openRoute, goBack };
}
