import { useEffect, useState } from 'react';

const DELAY_MS = 350;

export default function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
