import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';

function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function getColorIndex(userId, colorCount) {
  return [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % colorCount;
}

/** `user` has an `id` and a `displayName`, which is null for a deleted user. */
export default function Avatar({ user, size = 40 }) {
  const colors = useColors();
  const backgroundColor = user.displayName
    ? colors.avatars[getColorIndex(user.id, colors.avatars.length)]
    : colors.insetBackground;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {user.displayName ? (
        <AppText
          weight={700}
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size * 0.6 }}
        >
          {getInitials(user.displayName)}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="foregroundTertiary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
