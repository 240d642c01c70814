import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NavigationDrawer } from '@/components/root/NavigationDrawer';
import { useColorTokens } from '@/context/ColorTokensContext';

export default function DrawerLayout(): ReactElement {
  const colors = useColorTokens();
  return (
    <Drawer
      backBehavior="history"
      drawerContent={(props) => <NavigationDrawer {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { backgroundColor: colors.drawer }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close menu',
        sceneStyle: { backgroundColor: colors.page },
      }}
    />
  );
}

const styles = StyleSheet.create({
  drawer: { width: 272, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
