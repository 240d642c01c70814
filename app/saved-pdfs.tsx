import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { PageList } from '@/components/common/PageList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SavedPdfRow } from '@/components/export/SavedPdfRow';
import { useSavedPdfs } from '@/hooks/useSavedPdfs';
import { formatCount } from '@/utils/formatNumbers';

export default function SavedPdfsScreen(): ReactElement {
  const { pdfs, actions } = useSavedPdfs();
  const insets = useSafeAreaInsets();

  return (
    <Screen
      header={<ScreenHeader title="Saved PDFs" subtitle={formatCount(pdfs.length, 'file')} />}
    >
      <PageList
        data={pdfs}
        bottomInset={insets.bottom}
        keyExtractor={(pdf) => pdf.path}
        renderItem={({ item }) => <SavedPdfRow pdf={item} {...actions} />}
        ListEmptyComponent={
          <EmptyState
            icon="documents-outline"
            title="No PDFs yet"
            message="Open a site and tap Export. Its handoffs stay here, even after the site is deleted."
          />
        }
      />
    </Screen>
  );
}
