import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { HEADER_HEIGHT, layout, PAGE_PADDING } from '@/styles/layout';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  action?: ReactNode;
}

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { goBack } = useScreenNavigation();
  return (
    <IconButton
      label="Back"
      icon="chevron-back"
      color="heading"
      size={26}
      onPress={onPress ?? goBack}
    />
  );
}

export function MenuButton(): ReactElement {
  const navigation = useNavigation();

  function openMenu(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  return <IconButton label="Open menu" icon="menu" color="heading" size={28} onPress={openMenu} />;
}

/** Like a system navigation bar, its title keeps its size, so that large text does not cut it. */
export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, subtitle, leading = <BackButton />, action } = props;
  return (
    <View role="banner" style={styles.header}>
      {leading}
      <View style={[layout.fill, styles.titles]}>
        <AppText
          variant="title"
          color="heading"
          role="heading"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="mono" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingLeft: 6,
    paddingRight: PAGE_PADDING,
  },
  titles: { paddingRight: 8 },
});
