import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import type { SavedPdfActions } from '@/hooks/useSavedPdfs';
import { getFileName } from '@/pdf/pdfPaths';
import type { SavedPdf } from '@/stores/pdfArchive';
import { layout, ROW_RADIUS } from '@/styles/layout';
import { formatDateTime } from '@/utils/formatDates';

export function SavedPdfRow({
  pdf,
  onShare,
  onDelete,
}: SavedPdfActions & { pdf: SavedPdf }): ReactElement {
  const fileName = getFileName(pdf.path);
  return (
    <Card style={styles.row}>
      <Icon
        name={pdf.isMissing ? 'alert-circle-outline' : 'document-text-outline'}
        color={pdf.isMissing ? 'marginal' : 'link'}
      />
      <View style={[layout.fill, styles.text]}>
        <AppText variant="bodyBold">{fileName}</AppText>
        <Caption>
          {pdf.isMissing ? 'This file is no longer on the phone' : formatDateTime(pdf.createdAt)}
        </Caption>
      </View>
      {!pdf.isMissing && (
        <IconButton
          label={`Share ${fileName}`}
          icon="share-outline"
          size={22}
          onPress={() => onShare(pdf)}
        />
      )}
      <IconButton
        label={`Delete ${fileName}`}
        icon="trash-outline"
        color="secondaryText"
        size={21}
        onPress={() => onDelete(pdf)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 8,
    paddingRight: 4,
    borderRadius: ROW_RADIUS,
  },
  text: { paddingLeft: 10 },
});
