import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { layout } from '@/styles/layout';
import type { Site } from '@/types/site';

export function NoteCard({ site }: { site: Site }): ReactElement {
  const { openRoute } = useScreenNavigation();
  const note = site.note.trim();

  return (
    <Touchable
      label={note ? `Edit note: ${note}` : 'Add a note'}
      onPress={() => openRoute(`/sites/${site.id}/note`)}
    >
      <Card style={layout.row}>
        <Icon name="document-text-outline" color="link" />
        <AppText variant={note ? 'body' : 'bodyBold'} numberOfLines={4} style={layout.fill}>
          {note || 'Add a note'}
        </AppText>
        <Icon name="chevron-forward" color="secondaryText" size={18} />
      </Card>
    </Touchable>
  );
}
