import type { ReactElement } from 'react';

import { SiteRoute } from '@/components/common/SiteRoute';
import { SiteEditor } from '@/components/siteEditor/SiteEditor';

export default function EditSiteRoute(): ReactElement {
  return <SiteRoute screen={SiteEditor} />;
}
