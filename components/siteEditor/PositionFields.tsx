import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { LocationNotice } from './LocationNotice';

import { AppText, Caption } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SignedField } from '@/components/common/SignedField';
import { useCurrentLocation } from '@/hooks/useCurrentLocation';
import { layout } from '@/styles/layout';
import type { SiteDetails } from '@/types/site';
import type { GeoPosition } from '@/types/sky';
import { formatAccuracy, formatPosition } from '@/utils/formatNumbers';
import type { SiteFormValues } from '@/utils/formSchemas';
import { type Axis, AXIS_NAMES, parseCoordinatePair } from '@/utils/parseCoordinate';
import { createSignedInput, parseSignedInput, type SignedInput } from '@/utils/signedInput';
import { isPastedChange } from '@/utils/text';

interface PositionFieldsProps {
  form: UseFormReturn<SiteFormValues, unknown, SiteDetails>;
}

const AXES: Axis[] = ['lat', 'lon'];
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function PositionFields({ form }: PositionFieldsProps): ReactElement {
  const { control, setValue, getValues } = form;
  const [latInput, lonInput, accuracyM] = useWatch({
    control,
    name: ['lat', 'lon', 'locationAccuracyM'],
  });
  const { status, requestLocation, cancelRequest } = useCurrentLocation((fix) => {
    setPosition(fix);
    setValue('locationAccuracyM', fix.accuracyM, SET_OPTIONS);
  });
  const lat = parseSignedInput(latInput, 'lat');
  const lon = parseSignedInput(lonInput, 'lon');

  function setPosition(position: GeoPosition): void {
    AXES.forEach((axis) => setValue(axis, createSignedInput(position[axis]), SET_OPTIONS));
  }

  function editCoordinate(axis: Axis, input: SignedInput): void {
    // A fix that arrived after this edit would overwrite it.
    cancelRequest();
    setValue('locationAccuracyM', null, SET_OPTIONS);
    const pair = isPastedChange(getValues(axis).text, input.text)
      ? parseCoordinatePair(input.text)
      : null;
    if (pair?.ok) setPosition(pair);
    else setValue(axis, input, SET_OPTIONS);
  }

  return (
    <Card>
      <Button
        label={status === 'locating' ? 'Finding your location…' : 'Use current location'}
        icon="locate"
        variant="secondary"
        isBusy={status === 'locating'}
        onPress={() => void requestLocation()}
      />
      <LocationNotice status={status} />
      {AXES.map((axis) => (
        <Controller
          key={axis}
          control={control}
          name={axis}
          render={({ field, fieldState }) => (
            <SignedField
              axis={axis}
              label={AXIS_NAMES[axis]}
              placeholder="Degrees"
              value={field.value}
              onChange={(input) => editCoordinate(axis, input)}
              onBlur={field.onBlur}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      ))}
      {lat.ok && lon.ok ? (
        <View style={layout.row} aria-live="polite">
          <Icon name="checkmark-circle" color="clear" size={20} />
          <View style={layout.fill}>
            <AppText variant="mono">
              {formatPosition({ lat: lat.valueDeg, lon: lon.valueDeg })}
            </AppText>
            {accuracyM !== null && (
              <Caption>{`From this phone, accurate to ${formatAccuracy(accuracyM)}`}</Caption>
            )}
          </View>
        </View>
      ) : (
        <Caption>
          Type decimal degrees or 51°30′26″, or paste a pair from a map into either field.
        </Caption>
      )}
    </Card>
  );
}
