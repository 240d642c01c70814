import { type ReactElement, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SiteRoute, type SiteScreenProps } from '@/components/common/SiteRoute';
import { HandoffChart } from '@/components/export/HandoffChart';
import { HandoffPreview } from '@/components/export/HandoffPreview';
import { SavedPdfRow } from '@/components/export/SavedPdfRow';
import { useServices } from '@/context/ServicesContext';
import { useCreatePdf } from '@/hooks/useCreatePdf';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMagneticField } from '@/hooks/useMagneticField';
import { useSavedPdfs } from '@/hooks/useSavedPdfs';
import { useSitePlan } from '@/hooks/useSitePlan';
import { useAlignState } from '@/hooks/useStoreState';
import { createHandoff } from '@/pdf/handoff';
import { selectReading } from '@/stores/alignStore';

const CLOCK_INTERVAL_MS = 60_000;
const SCROLL_SETTLE_MS = 80;

export default function ExportRoute(): ReactElement {
  return <SiteRoute screen={ExportScreen} />;
}

function ExportScreen({ site }: SiteScreenProps): ReactElement {
  const { captureImage } = useServices();
  const plan = useSitePlan(site);
  const field = useMagneticField(site);
  const date = useCurrentTime(CLOCK_INTERVAL_MS);
  const reading = useAlignState((state) =>
    state.siteId === site.id ? selectReading(state) : null,
  );
  const handoff = useMemo(
    () => createHandoff({ plan, field, reading, date }),
    [plan, field, reading, date],
  );
  const { pdfs, reloadPdfs, actions } = useSavedPdfs(site.id);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const chartRef = useRef<View>(null);
  const { isCreating, createPdf } = useCreatePdf({
    site,
    handoff,
    captureChart,
    onSaved: reloadPdfs,
  });

  async function captureChart(): Promise<string> {
    // On iOS the capture of a view that is off the screen succeeds, and is blank.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    await new Promise((resolve) => setTimeout(resolve, SCROLL_SETTLE_MS));
    if (!chartRef.current) throw new Error('The Export screen was closed');
    return captureImage(chartRef.current);
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Export" subtitle={site.name} />}
      footer={
        <Button
          label={isCreating ? 'Creating PDF…' : 'Create PDF'}
          icon="share-outline"
          isBusy={isCreating}
          onPress={() => void createPdf()}
        />
      }
    >
      <HandoffPreview
        handoff={handoff}
        chart={<HandoffChart plan={plan} captureRef={chartRef} />}
      />
      {pdfs.length > 0 && <SectionHeader title="Earlier PDFs" />}
      {pdfs.map((pdf) => (
        <SavedPdfRow key={pdf.path} pdf={pdf} {...actions} />
      ))}
    </ScrollScreen>
  );
}
