import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormFooter } from '@/components/common/FormFooter';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SignedField } from '@/components/common/SignedField';
import { useStores } from '@/context/StoresContext';
import { useConfirmations } from '@/hooks/useConfirmations';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { Slot } from '@/types/slot';
import { formatEastWest } from '@/utils/formatNumbers';
import { slotFormSchema } from '@/utils/formSchemas';
import { createSignedInput, EMPTY_SIGNED_INPUT, parseSignedInput } from '@/utils/signedInput';

/** Edits one of the user's slots, or creates one if slot is undefined. */
export function SlotEditor({ slot }: { slot?: Slot }): ReactElement {
  const { createSlot, updateSlot, deleteSlot } = useStores().slotStore.getState();
  const { goBack } = useScreenNavigation();
  const { confirmSlotDeletion } = useConfirmations();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      label: slot?.label ?? '',
      orbitalLonDeg: slot ? createSignedInput(slot.orbitalLonDeg) : EMPTY_SIGNED_INPUT,
    },
    resolver: zodResolver(slotFormSchema),
    mode: 'all',
  });
  const saveAndLeave = useUnsavedChangesGuard(formState.isDirty);
  const longitude = parseSignedInput(useWatch({ control, name: 'orbitalLonDeg' }), 'lon');

  const submitForm = handleSubmit((details) =>
    saveAndLeave(
      () => (slot ? updateSlot(slot.id, details) : createSlot(details)),
      'Could not save the slot',
      goBack,
    ),
  );

  function requestDeletion(savedSlot: Slot): void {
    confirmSlotDeletion(savedSlot, () =>
      saveAndLeave(() => deleteSlot(savedSlot.id), 'Could not delete the slot', goBack),
    );
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={slot ? 'Edit slot' : 'New slot'} />}
      footer={
        <FormFooter
          canSubmit={formState.isValid}
          onSubmit={() => void submitForm()}
          onCancel={goBack}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="label"
          label="Label"
          placeholder="Satellite or service"
        />
        <Controller
          control={control}
          name="orbitalLonDeg"
          render={({ field, fieldState }) => (
            <SignedField
              axis="lon"
              label="Orbital longitude"
              hint="As listed with the satellite, like 28.2°E. It is not a compass bearing."
              placeholder="Degrees"
              value={field.value}
              onChange={field.onChange}
              onBlur={field.onBlur}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        {longitude.ok && (
          <Notice title={`Over the equator at ${formatEastWest(longitude.valueDeg)}`} />
        )}
      </Card>
      {slot && (
        <Button
          label="Delete slot"
          icon="trash-outline"
          variant="dangerSecondary"
          onPress={() => requestDeletion(slot)}
        />
      )}
    </ScrollScreen>
  );
}
