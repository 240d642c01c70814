import { router } from 'expo-router';
import { type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { Touchable } from '@/components/common/Touchable';
import { useColorTokens } from '@/context/ColorTokensContext';
import { useSiteState } from '@/hooks/useStoreState';
import { layout } from '@/styles/layout';

const RECENT_SITE_COUNT = 3;

const DESTINATIONS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Sites', icon: 'location' },
  { routeName: 'catalog', label: 'Slot catalogue', icon: 'list' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
  { routeName: 'about', label: 'About', icon: 'information-circle' },
];

export function NavigationDrawer({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const recentSites = useSiteState((siteState) => siteState.sites).slice(0, RECENT_SITE_COUNT);
  const activeRouteName = state.routes[state.index].name;
  const insetStyle = { backgroundColor: colors.drawerInset };

  function openDestination(routeName: string): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  function openSite(siteId: string): void {
    openDestination('index');
    router.navigate(`/sites/${siteId}`);
  }

  return (
    <View role="navigation" aria-hidden={!isOpen} style={layout.fill}>
      {isOpen && <StatusBar style="light" />}
      <View style={[styles.brand, insetStyle, { paddingTop: insets.top + 20 }]}>
        <Logo color="onFill" size={44} />
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        {DESTINATIONS.map(({ routeName, label, icon }) => (
          <Fragment key={routeName}>
            <Touchable
              label={label}
              disabled={!isOpen}
              onPress={() => openDestination(routeName)}
              style={[
                styles.row,
                routeName === activeRouteName && { backgroundColor: colors.drawerActiveRow },
              ]}
            >
              <Icon name={icon} color="onFill" />
              <AppText variant="heading" color="onFill" style={layout.shrink}>
                {label}
              </AppText>
            </Touchable>
            {routeName === 'index' &&
              recentSites.map((site) => (
                <Touchable
                  key={site.id}
                  label={`Open ${site.name}`}
                  disabled={!isOpen}
                  onPress={() => openSite(site.id)}
                  style={[styles.siteRow, insetStyle]}
                >
                  <AppText color="onFill" numberOfLines={1}>
                    {site.name}
                  </AppText>
                </Touchable>
              ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: 20, paddingBottom: 20 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 54,
    paddingHorizontal: 20,
  },
  siteRow: { justifyContent: 'center', minHeight: 46, paddingLeft: 56, paddingRight: 20 },
});
