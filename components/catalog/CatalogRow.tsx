import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { Touchable } from '@/components/common/Touchable';
import { useColorTokens } from '@/context/ColorTokensContext';
import { useStores } from '@/context/StoresContext';
import { useConfirmations } from '@/hooks/useConfirmations';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import type { ColorName } from '@/styles/colorTokens';
import { layout, ROW_RADIUS, TOUCH_TARGET } from '@/styles/layout';
import type { Slot } from '@/types/slot';
import { formatEastWest } from '@/utils/formatNumbers';
import { formatSlotName } from '@/utils/formatSlots';
import { attemptWrite } from '@/utils/toast';

interface RowContentProps {
  slot: Slot;
  detail: string;
  accentColor: ColorName;
  trailing: ReactNode;
}

function RowContent({ slot, detail, accentColor, trailing }: RowContentProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View
      style={[
        layout.row,
        styles.row,
        { backgroundColor: colors.card, borderLeftColor: colors[accentColor] },
      ]}
    >
      <AppText
        variant="bodyBold"
        color={slot.hidden ? 'secondaryText' : 'heading'}
        style={styles.longitude}
      >
        {formatEastWest(slot.orbitalLonDeg)}
      </AppText>
      <View style={layout.fill}>
        <AppText variant="bodyBold" color={slot.hidden ? 'secondaryText' : 'text'}>
          {slot.label}
        </AppText>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {trailing}
    </View>
  );
}

function BuiltInSlotRow({ slot }: { slot: Slot }): ReactElement {
  const { hideSlot, showSlot } = useStores().slotStore.getState();
  const { confirmSlotHiding } = useConfirmations();

  function toggleHidden(): void {
    if (slot.hidden) attemptWrite(() => showSlot(slot.id), 'Could not show the slot');
    else
      confirmSlotHiding(slot, () =>
        attemptWrite(() => hideSlot(slot.id), 'Could not hide the slot'),
      );
  }

  return (
    <RowContent
      slot={slot}
      detail={slot.hidden ? 'Hidden' : slot.services.join(', ')}
      accentColor={slot.hidden ? 'inputBorder' : 'button'}
      trailing={
        <IconButton
          label={`${slot.hidden ? 'Show' : 'Hide'} ${formatSlotName(slot)}`}
          icon={slot.hidden ? 'eye-off-outline' : 'eye-outline'}
          color={slot.hidden ? 'secondaryText' : 'link'}
          onPress={toggleHidden}
        />
      }
    />
  );
}

function UserSlotRow({ slot }: { slot: Slot }): ReactElement {
  const { deleteSlot } = useStores().slotStore.getState();
  const { confirmSlotDeletion } = useConfirmations();
  const { openRoute } = useScreenNavigation();
  const name = formatSlotName(slot);
  const editIcon = (
    <View style={[layout.centered, styles.editIcon]}>
      <Icon name="create-outline" color="link" />
    </View>
  );

  function requestDeletion(): void {
    confirmSlotDeletion(slot, () =>
      attemptWrite(() => deleteSlot(slot.id), 'Could not delete the slot'),
    );
  }

  return (
    <SwipeToDelete itemId={slot.id} itemName={name} onDelete={requestDeletion}>
      {(isSwiped) => (
        <Touchable
          label={`Edit ${name}`}
          disabled={isSwiped}
          onPress={() => openRoute(`/slots/${slot.id}`)}
        >
          <RowContent slot={slot} detail="Your slot" accentColor="accent" trailing={editIcon} />
        </Touchable>
      )}
    </SwipeToDelete>
  );
}

export const CatalogRow = memo(function CatalogRow({ slot }: { slot: Slot }): ReactElement {
  return slot.builtIn ? <BuiltInSlotRow slot={slot} /> : <UserSlotRow slot={slot} />;
});

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 4,
    borderLeftWidth: 5,
    borderRadius: ROW_RADIUS,
  },
  longitude: { minWidth: 64 },
  editIcon: { width: TOUCH_TARGET },
});
