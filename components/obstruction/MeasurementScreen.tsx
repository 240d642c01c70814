import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { MeasurementTool } from './measurementTools';

import { AppText, Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FormFooter } from '@/components/common/FormFooter';
import { HandCompassSwitch } from '@/components/common/HandCompassSwitch';
import { LengthUnitControl } from '@/components/common/LengthUnitControl';
import { NumberField } from '@/components/common/NumberField';
import { ScrollScreen } from '@/components/common/Screen';
import { BackButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { AZIMUTH_RANGE } from '@/constants/limits';
import { SHORT_DISCLAIMER } from '@/constants/messages';
import { convertToTrueDeg } from '@/geometry/magneticField';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';
import { useConfirmations } from '@/hooks/useConfirmations';
import { useMagneticField } from '@/hooks/useMagneticField';
import { useSettings } from '@/hooks/useStoreState';
import { layout } from '@/styles/layout';
import type { Site } from '@/types/site';
import type { Outline } from '@/types/sky';
import { formatAngle, formatAzimuth } from '@/utils/formatNumbers';
import { parseAngle, parseLength } from '@/utils/parseNumber';

interface MeasurementScreenProps {
  site: Site;
  tool: MeasurementTool;
  onAdd: (outline: Outline) => void;
  onClose: () => void;
}

function describeOutline({ kind, vertices }: Outline): string {
  const peak = formatAngle(Math.max(...vertices.map((vertex) => vertex.elDeg)));
  if (kind === 'overhang') return `Blocks everything above ${peak} straight ahead`;
  const [first, last] = [vertices[0], vertices[vertices.length - 1]];
  return `Blocks up to ${peak}, from ${formatAzimuth(first.azDeg)} to ${formatAzimuth(last.azDeg)} true`;
}

export function MeasurementScreen({
  site,
  tool,
  onAdd,
  onClose,
}: MeasurementScreenProps): ReactElement {
  const { lengthUnit } = useSettings();
  const field = useMagneticField(site);
  const { confirmDiscard } = useConfirmations();
  const [bearingText, setBearingText] = useState('');
  const [isMagnetic, setIsMagnetic] = useState(false);
  const [lengthTexts, setLengthTexts] = useState(() => tool.lengthFields.map(() => ''));

  const bearing = parseAngle(bearingText, AZIMUTH_RANGE);
  const lengths = lengthTexts.map((text) => parseLength(text, lengthUnit));
  const outline =
    bearing.ok && lengths.every((length) => length.ok)
      ? tool.createOutline(
          convertToTrueDeg(bearing.value, isMagnetic ? field.declinationDeg : 0),
          lengths.map((length) => length.value),
        )
      : null;

  function requestClose(): void {
    if ([bearingText, ...lengthTexts].some(Boolean)) confirmDiscard(onClose);
    else onClose();
  }

  useBackInterceptor(true, requestClose);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={tool.title}
          subtitle={site.name}
          leading={<BackButton onPress={requestClose} />}
        />
      }
      footer={
        <View style={layout.stack}>
          {outline && (
            <AppText variant="captionBold" color="heading" isCentered aria-live="polite">
              {describeOutline(outline)}
            </AppText>
          )}
          <FormFooter
            submitLabel="Add to chart"
            canSubmit={outline !== null}
            onSubmit={() => outline && onAdd(outline)}
            onCancel={requestClose}
          />
        </View>
      }
    >
      <Card>
        <tool.Drawing />
        <NumberField
          {...tool.bearingField}
          unit="°"
          value={bearingText}
          parsed={bearing}
          onChangeText={setBearingText}
        />
        <HandCompassSwitch field={field} isOn={isMagnetic} onChange={setIsMagnetic} />
      </Card>
      {tool.lengthFields.length > 0 && (
        <Card>
          <LengthUnitControl />
          {tool.lengthFields.map((lengthField, index) => (
            <NumberField
              key={lengthField.label}
              {...lengthField}
              unit={lengthUnit}
              value={lengthTexts[index]}
              parsed={lengths[index]}
              onChangeText={(text) =>
                setLengthTexts((texts) =>
                  texts.map((oldText, textIndex) => (textIndex === index ? text : oldText)),
                )
              }
            />
          ))}
        </Card>
      )}

      <Caption isCentered>{SHORT_DISCLAIMER}</Caption>
    </ScrollScreen>
  );
}
