import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ValueTile } from './ValueTile';

import { AppText, Caption } from '@/components/common/AppText';
import { DeclinationNotice } from '@/components/common/DeclinationNotice';
import { LinkTile } from '@/components/common/LinkTile';
import { Notice } from '@/components/common/Notice';
import type { SlotScreenProps } from '@/components/common/SiteRoute';
import { AzimuthGlyph, ElevationGlyph, SkewGlyph } from '@/components/drawings/AngleGlyphs';
import { SlotCautions } from '@/components/slots/SlotCautions';
import { SKEW_CAVEAT } from '@/constants/messages';
import { isAboveHorizon } from '@/geometry/sitePlan';
import { useMagneticField } from '@/hooks/useMagneticField';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { layout } from '@/styles/layout';
import { describeSkewViewpoint, formatSkew } from '@/utils/formatSkew';
import { describeCompassBearing, describeStatus, formatSlotValues } from '@/utils/formatSlots';

export function SlotDetails({ plan, planned }: SlotScreenProps): ReactElement {
  const { site, settings } = plan;
  const { slot, azTrueDeg, elDeg, skewDeg } = planned;
  const field = useMagneticField(site);
  const { openRoute } = useScreenNavigation();
  const values = formatSlotValues(planned, site.lat);
  const skew = formatSkew(skewDeg, site.lat);
  const isVisible = isAboveHorizon(planned);

  const openTool = (route: string): void =>
    openRoute(`/sites/${site.id}/${route}?slotId=${slot.id}`);

  return (
    <>
      <View style={layout.wrapRow}>
        <ValueTile
          label="Azimuth (true)"
          value={values.azimuth}
          detail={describeCompassBearing(azTrueDeg, field)}
          glyph={<AzimuthGlyph azDeg={azTrueDeg} />}
        />
        <ValueTile
          label="Elevation"
          value={values.elevation}
          detail={isVisible ? 'above the horizon' : 'below the horizon'}
          glyph={<ElevationGlyph elDeg={elDeg} />}
        />
        <ValueTile
          label="LNB skew"
          value={skew.figure}
          detail={skew.qualifier}
          glyph={<SkewGlyph skewDeg={skewDeg} />}
        />
        <ValueTile label="Distance" value={values.distance} detail="to the satellite" />
      </View>
      <AppText variant="bodyBold">{describeStatus(planned, plan)}</AppText>
      <SlotCautions plan={plan} planned={planned} />
      {isVisible && (
        <View style={layout.wrapRow}>
          <LinkTile
            label="Will it clear?"
            icon="analytics-outline"
            onPress={() => openTool('clearance')}
          />
          <LinkTile label="Sun check" icon="sunny-outline" onPress={() => openTool('sun')} />
        </View>
      )}

      <DeclinationNotice field={field} />
      {isVisible && !planned.isInWindow && (
        <Notice
          title={`Outside the ±${settings.arcWindowDeg}° arc window`}
          message="You can still pin it and align to it."
        />
      )}
      <Caption>{`${describeSkewViewpoint(skew)} ${SKEW_CAVEAT}`}</Caption>
      {slot.services.length > 0 && (
        <Caption>{`Known for ${slot.services.join(', ')}. Check coverage with the provider.`}</Caption>
      )}
    </>
  );
}
