import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useServices } from '@/context/ServicesContext';
import type { LocationStatus } from '@/hooks/useCurrentLocation';

const EXPLANATIONS: Partial<Record<LocationStatus, string>> = {
  denied: 'ClearArc was not allowed to use your location.',
  blocked: 'Location access for ClearArc is turned off in the phone’s settings.',
  servicesOff: 'Location services are switched off on this phone.',
};

export function LocationNotice({ status }: { status: LocationStatus }): ReactElement | null {
  const { openSystemSettings } = useServices();
  const explanation = EXPLANATIONS[status];
  if (!explanation) return null;
  return (
    <Notice
      tone="warning"
      title="Location off — enter coordinates manually"
      message={explanation}
      action={
        status === 'blocked'
          ? { label: 'Open phone settings', onPress: openSystemSettings }
          : undefined
      }
    />
  );
}
