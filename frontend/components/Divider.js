import { View } from 'react-native';

import { useColors } from '../theme/useColors';

export default function Divider({ style }) {
  const colors = useColors();
  return <View style={[{ height: 1, backgroundColor: colors.outline }, style]} />;
}
