import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorTokensContext } from '@/context/ColorTokensContext';
import { DARK_TOKENS, LIGHT_TOKENS } from '@/styles/colorTokens';
import type { Settings } from '@/types/settings';

interface ColorSchemeProviderProps {
  preference: Settings['colorScheme'];
  children: ReactNode;
}

export function ColorSchemeProvider({
  preference,
  children,
}: ColorSchemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ColorTokensContext value={isDark ? DARK_TOKENS : LIGHT_TOKENS}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorTokensContext>
  );
}
