import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColorTokens } from '@/context/ColorTokensContext';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { layout } from '@/styles/layout';
import type { Site } from '@/types/site';

const ACTIONS: { route: string; label: string; icon: IconName }[] = [
  { route: 'obstruction', label: 'Obstruction', icon: 'home' },
  { route: 'compare', label: 'Compare', icon: 'git-compare' },
  { route: 'align', label: 'Align', icon: 'compass' },
  { route: 'export', label: 'Export', icon: 'share-outline' },
];

/** Like a system tab bar, it keeps its text size and offers iOS's large content viewer. */
export function PlannerActions({ site }: { site: Site }): ReactElement {
  const colors = useColorTokens();
  const { openRoute } = useScreenNavigation();
  const pinCount = site.pinnedSlotIds.length;

  return (
    <View role="toolbar" style={styles.toolbar}>
      {ACTIONS.map(({ route, label, icon }) => {
        const isPrimary = route === 'align';
        const contentColor = isPrimary ? 'onFill' : 'link';
        return (
          <Touchable
            key={route}
            label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => openRoute(`/sites/${site.id}/${route}`)}
            style={[
              layout.fill,
              layout.centered,
              styles.action,
              { backgroundColor: isPrimary ? colors.button : colors.tile },
            ]}
          >
            <Icon name={icon} color={contentColor} />
            <AppText variant="label" color={contentColor} allowFontScaling={false}>
              {route === 'compare' && pinCount > 0 ? `${label} ${pinCount}` : label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 5, marginHorizontal: -8, marginVertical: -3 },
  action: { height: 54, borderRadius: 18 },
});
