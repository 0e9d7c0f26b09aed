import { Switch } from 'react-native';

import { useColors } from '../theme/useColors';
import ListRow from './ListRow';

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const colors = useColors();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.foregroundTertiary, true: colors.primary }}
      thumbColor={colors.onPrimary}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
