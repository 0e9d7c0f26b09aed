import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Keeps the screen awake and blocks capture while the calling screen is focused. */
export default function useScreenProtection() {
  const { screenProtection } = useServices();
  useFocusEffect(
    useCallback(() => {
      screenProtection.enable();
      return () => void screenProtection.disable();
    }, [screenProtection]),
  );
}
