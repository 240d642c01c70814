import { z } from 'zod/mini';

import { formatInteger } from './formatNumbers';
import { type Axis, findPairProblem } from './parseCoordinate';
import { parseSignedInput, type SignedInput } from './signedInput';
import { countCharacters } from './text';

import { MAX_NOTE_LENGTH, MAX_SITE_NAME_LENGTH, MAX_SLOT_LABEL_LENGTH } from '@/constants/limits';

function limitLength(maxLength: number): z.core.$ZodCheck<string> {
  return z.refine(
    (text: string) => countCharacters(text) <= maxLength,
    `Use at most ${formatInteger(maxLength)} characters`,
  );
}

function createNameSchema(emptyMessage: string, maxLength: number): z.ZodMiniType<string, string> {
  return z.string().check(z.trim(), z.minLength(1, emptyMessage), limitLength(maxLength));
}

function createCoordinateSchema(
  axis: Axis,
  { explainsPairs = false } = {},
): z.ZodMiniType<number, SignedInput> {
  return z.pipe(
    z.custom<SignedInput>(),
    z.transform((input, context) => {
      const parsed = parseSignedInput(input, axis);
      if (parsed.ok) return parsed.valueDeg;

      const message = (explainsPairs ? findPairProblem(input.text) : null) ?? parsed.errorMessage;
      context.issues.push({ code: 'custom', message, input });
      return z.NEVER;
    }),
  );
}

export const noteSchema = z.string().check(limitLength(MAX_NOTE_LENGTH));

export const siteFormSchema = z.object({
  name: createNameSchema('Enter a name', MAX_SITE_NAME_LENGTH),
  lat: createCoordinateSchema('lat', { explainsPairs: true }),
  lon: createCoordinateSchema('lon', { explainsPairs: true }),
  locationAccuracyM: z.nullable(z.number()),
  note: noteSchema,
});

export const slotFormSchema = z.object({
  label: createNameSchema('Enter a label', MAX_SLOT_LABEL_LENGTH),
  orbitalLonDeg: createCoordinateSchema('lon'),
});

export type SiteFormValues = z.input<typeof siteFormSchema>;
export type SlotFormValues = z.input<typeof slotFormSchema>;
