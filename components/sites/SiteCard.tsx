import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SitePicture } from './SitePicture';

import { AppText, Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { Touchable } from '@/components/common/Touchable';
import { CARD_PADDING, layout } from '@/styles/layout';
import type { Site } from '@/types/site';
import { formatPosition } from '@/utils/formatNumbers';

interface SiteCardProps {
  site: Site;
  editedText: string;
  onPress: (site: Site) => void;
  onDelete: (site: Site) => void;
}

export const SiteCard = memo(function SiteCard(props: SiteCardProps): ReactElement {
  const { site, editedText, onPress, onDelete } = props;
  const pinCount = site.pinnedSlotIds.length;
  const pinsText = pinCount === 0 ? 'No pins' : `${pinCount} pinned`;
  const position = formatPosition(site);

  return (
    <SwipeToDelete itemId={site.id} itemName={site.name} onDelete={() => onDelete(site)}>
      {(isSwiped) => (
        <Touchable
          label={`${site.name}, ${position}, ${pinsText}, edited ${editedText}`}
          disabled={isSwiped}
          onPress={() => onPress(site)}
        >
          <Card isFlush>
            <SitePicture site={site} />
            <View style={styles.details}>
              <AppText variant="mono" color="secondaryText">
                {position}
              </AppText>
              <View style={layout.spreadRow}>
                <View style={styles.pins}>
                  <Icon name="pin" color="accent" size={17} />
                  <AppText variant="bodyBold">{pinsText}</AppText>
                </View>
                <Caption>{`Edited ${editedText}`}</Caption>
              </View>
            </View>
          </Card>
        </Touchable>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  pins: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -4 },
});
