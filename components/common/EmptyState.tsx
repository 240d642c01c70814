import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

import { useColorTokens } from '@/context/ColorTokensContext';
import { layout, PILL_RADIUS } from '@/styles/layout';

export interface EmptyStateProps {
  /** A picture across the top of the card. */
  illustration?: ReactNode;
  icon?: IconName;
  title: string;
  message: string;
  /** A technical cause, for a support request. */
  detail?: string;
  action?: Action;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { illustration, icon, title, message, detail, action } = props;
  const colors = useColorTokens();
  return (
    <Card isFlush>
      {illustration}
      <View style={[layout.stack, styles.content]}>
        {icon && (
          <View style={[layout.centered, styles.iconDisc, { backgroundColor: colors.tile }]}>
            <Icon name={icon} color="link" size={34} />
          </View>
        )}
        <AppText variant="title" color="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
        {detail ? (
          <AppText variant="mono" color="secondaryText" isCentered selectable>
            {detail}
          </AppText>
        ) : null}
        {action && <Button {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 22 },
  iconDisc: { alignSelf: 'center', width: 72, height: 72, borderRadius: PILL_RADIUS },
  action: { marginTop: 6 },
});
