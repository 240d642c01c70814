import type { ReactElement } from 'react';

import { Notice } from './Notice';

import { MAGNETIC_MODEL_EXPIRED } from '@/constants/messages';
import type { MagneticField } from '@/geometry/magneticField';

/** Renders only once the magnetic model is being extrapolated. */
export function DeclinationNotice({ field }: { field: MagneticField }): ReactElement | null {
  if (!field.isDeclinationExpired) return null;
  return (
    <Notice tone="warning" title="Declination is an estimate" message={MAGNETIC_MODEL_EXPIRED} />
  );
}
