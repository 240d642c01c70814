import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import type { MagneticField } from '@/geometry/magneticField';
import { NO_SENSOR_VALUES } from '@/stores/alignStore';
import { createSensorReducer } from '@/stores/sensorReducer';
import type { TrueHeadingSample } from '@/types/heading';

/** While isActive, feeds the sensors into the align store and keeps the screen awake. */
export function useHeadingSensors(isActive: boolean, expectedField: MagneticField): void {
  const services = useServices();
  const { alignStore } = useStores();

  useEffect(() => {
    if (!isActive) return undefined;

    // The last values outlive the subscription, for Export, but must not be shown as current.
    alignStore.setState(NO_SENSOR_VALUES);
    const reduceSample = createSensorReducer(expectedField);
    let trueHeading: TrueHeadingSample | null = null;
    const stopFunctions = [
      services.keepScreenAwake(),
      services.heading.watchTrueHeading((sample) => {
        trueHeading = sample;
      }),
      services.motion.watchMotion((motion) => {
        const at = services.getCurrentTime().getTime();
        alignStore.setState((state) => reduceSample(state, { motion, trueHeading, at }));
      }),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [isActive, expectedField, services, alignStore]);
}
