import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';

export default function UnknownRouteScreen(): ReactElement {
  return (
    <NotFoundScreen title="Nothing here" message="This link does not lead to a ClearArc screen." />
  );
}
