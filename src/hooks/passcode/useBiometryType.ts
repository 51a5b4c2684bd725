import { useEffect, useState } from 'react';
import type { BiometryType } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store';
import { selectIsForeground } from '../../store/slices/lock';
import { runInBackground } from '../../utils/errors';

/** Rechecks on each return to the app, since enrollment happens outside it. */
export function useBiometryType(): BiometryType | null {
  const { biometrics } = useServices();
  const isForeground = useStoreSelector(selectIsForeground);
  const [biometryType, setBiometryType] = useState<BiometryType | null>(null);

  useEffect(() => {
    if (isForeground) {
      runInBackground(
        'getEnrolledType',
        biometrics.getEnrolledType().then(setBiometryType),
      );
    }
  }, [biometrics, isForeground]);

  return biometryType;
}
