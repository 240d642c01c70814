import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeadingBadge } from './HeadingBadge';
import { TraceActions } from './TraceActions';

import { Button, ButtonRow } from '@/components/common/Button';
import { useStores } from '@/context/StoresContext';
import type { MagneticField } from '@/geometry/magneticField';
import { useAlignState } from '@/hooks/useStoreState';
import type { AlignState } from '@/stores/alignStore';
import { layout } from '@/styles/layout';
import type { Site } from '@/types/site';

interface AlignFooterProps {
  site: Site;
  field: MagneticField;
  hasModeButtons: boolean;
}

const MODES: { mode: AlignState['mode']; label: string }[] = [
  { mode: 'compass', label: 'Compass' },
  { mode: 'manual', label: 'Manual' },
];

function ModeButtons(): ReactElement {
  const { alignStore } = useStores();
  const activeMode = useAlignState((state) => state.mode);
  return (
    <ButtonRow role="radiogroup" aria-label="Heading source">
      {MODES.map(({ mode, label }) => (
        <Button
          key={mode}
          label={label}
          variant={mode === activeMode ? 'primary' : 'secondary'}
          isChecked={mode === activeMode}
          onPress={() => alignStore.setState({ mode, compassProblem: null })}
          style={layout.fill}
        />
      ))}
    </ButtonRow>
  );
}

/** The badge is here because the footer never scrolls and stays above the keyboard. */
export function AlignFooter({ site, field, hasModeButtons }: AlignFooterProps): ReactElement {
  const isTracing = useAlignState((state) => state.isCameraOn && state.tracedCorners !== null);
  return (
    <View>
      <HeadingBadge field={field} />
      {isTracing ? <TraceActions site={site} /> : hasModeButtons && <ModeButtons />}
    </View>
  );
}
