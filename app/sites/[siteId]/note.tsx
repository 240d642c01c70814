import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FormFooter } from '@/components/common/FormFooter';
import { NoteField } from '@/components/common/NoteField';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SiteRoute, type SiteScreenProps } from '@/components/common/SiteRoute';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSiteWrites } from '@/hooks/useSiteWrites';
import { noteSchema } from '@/utils/formSchemas';

export default function NoteRoute(): ReactElement {
  return <SiteRoute screen={NoteScreen} />;
}

function NoteScreen({ site }: SiteScreenProps): ReactElement {
  const { goBack } = useScreenNavigation();
  const [note, setNote] = useState(site.note);
  const { updateSite } = useSiteWrites(note !== site.note);
  const { error } = noteSchema.safeParse(note);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Site note" subtitle={site.name} />}
      footer={
        <FormFooter
          canSubmit={!error}
          onSubmit={() => updateSite(site, { ...site, note })}
          onCancel={goBack}
        />
      }
    >
      <Card>
        <NoteField
          autoFocus={site.note === ''}
          value={note}
          onChangeText={setNote}
          errorMessage={error?.issues[0].message}
          style={styles.input}
        />
      </Card>
      <Caption isCentered>The note is printed in the PDF handoff.</Caption>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 240 },
});
