import type { ReactElement } from 'react';

import { SiteEditor } from '@/components/siteEditor/SiteEditor';

export default function NewSiteScreen(): ReactElement {
  return <SiteEditor />;
}
