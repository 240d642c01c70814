import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Logo } from '@/components/common/Logo';
import { MenuButton } from '@/components/common/ScreenHeader';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { HEADER_HEIGHT, layout, PAGE_PADDING, PILL_RADIUS } from '@/styles/layout';

/** Without onNewSite the button is left to the empty state. */
export function SitesHeader({ onNewSite }: { onNewSite?: () => void }): ReactElement {
  const { openRoute } = useScreenNavigation();
  return (
    <View>
      <View style={styles.bar}>
        <MenuButton />
        <Logo />
        <IconButton
          label="Settings"
          icon="settings-outline"
          color="heading"
          onPress={() => openRoute('/settings')}
        />
      </View>
      <View style={[layout.spreadRow, styles.titleRow]}>
        <AppText variant="display" color="heading" role="heading">
          Sites
        </AppText>
        {onNewSite && (
          <Button label="New site" icon="add" onPress={onNewSite} style={styles.newSiteButton} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: 6,
  },
  titleRow: { minHeight: 54, paddingHorizontal: PAGE_PADDING, paddingBottom: 6 },
  newSiteButton: { paddingLeft: 14, paddingRight: 18, borderRadius: PILL_RADIUS },
});
