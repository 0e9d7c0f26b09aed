import { Switch } from '@mantine/core';

import { useSetResultsHold } from './api';

export default function HoldSwitch({ preview }) {
  const setHold = useSetResultsHold(preview.id);
  return (
    <Switch
      label="Hold results"
      checked={preview.isHeld}
      disabled={setHold.isPending}
      onChange={(event) => setHold.mutate(event.currentTarget.checked)}
    />
  );
}
