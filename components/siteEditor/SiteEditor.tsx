import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { PositionFields } from './PositionFields';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormFooter } from '@/components/common/FormFooter';
import { FormTextField } from '@/components/common/FormTextField';
import { NoteField } from '@/components/common/NoteField';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSiteWrites } from '@/hooks/useSiteWrites';
import type { Site } from '@/types/site';
import { siteFormSchema, type SiteFormValues } from '@/utils/formSchemas';
import { createSignedInput, EMPTY_SIGNED_INPUT } from '@/utils/signedInput';

function getDefaultValues(site: Site | undefined): SiteFormValues {
  return {
    name: site?.name ?? '',
    lat: site ? createSignedInput(site.lat) : EMPTY_SIGNED_INPUT,
    lon: site ? createSignedInput(site.lon) : EMPTY_SIGNED_INPUT,
    locationAccuracyM: site?.locationAccuracyM ?? null,
    note: site?.note ?? '',
  };
}

/** Edits site, or creates one if it is undefined. */
export function SiteEditor({ site }: { site?: Site }): ReactElement {
  const { goBack } = useScreenNavigation();
  const form = useForm({
    defaultValues: getDefaultValues(site),
    resolver: zodResolver(siteFormSchema),
    mode: 'all',
  });
  const { isDirty, isValid } = form.formState;
  const { createSite, updateSite, requestDeletion } = useSiteWrites(isDirty);

  const submitForm = form.handleSubmit((details) =>
    site ? updateSite(site, details) : createSite(details),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={site ? 'Edit site' : 'New site'} />}
      footer={
        <FormFooter canSubmit={isValid} onSubmit={() => void submitForm()} onCancel={goBack} />
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Customer, address or roof"
        />
      </Card>
      <PositionFields form={form} />
      <Card>
        <Controller
          control={form.control}
          name="note"
          render={({ field, fieldState }) => (
            <NoteField
              value={field.value}
              onChangeText={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </Card>
      {site && (
        <Button
          label="Delete site"
          icon="trash-outline"
          variant="dangerSecondary"
          onPress={() => requestDeletion(site)}
        />
      )}
    </ScrollScreen>
  );
}
