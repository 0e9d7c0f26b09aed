import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import useOpenLink from '../../components/useOpenLink';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

const URL_PATTERN = /^https?:\/\/(?:www\.)?([^\s/?#@:]+\.[^\s/?#@]+)([/?#]\S*)?$/i;

/** Returns the `host` and `path` of an http or https URL, and null for any other text. */
export function parseWebUrl(url) {
  const [, host, path] = URL_PATTERN.exec(url ?? '') ?? [];
  return host ? { host, path: path === '/' ? undefined : path } : null;
}

export default function LinkPreview({ url }) {
  const styles = useThemedStyles(createStyles);
  const openLink = useOpenLink();
  const address = parseWebUrl(url);
  if (!address) return url ? <AppText color="foregroundSecondary">{url}</AppText> : null;

  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
      <IconTile icon="link" />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1} ellipsizeMode="head">
          {address.host}
        </AppText>
        {address.path ? (
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1}>
            {address.path}
          </AppText>
        ) : null}
      </View>
      <Icon name="open-outline" size={18} color="foregroundTertiary" />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    link: {
      padding: spacing.sm + 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm + 2,
      borderRadius: radius.control,
      backgroundColor: colors.insetBackground,
    },
    text: { flex: 1 },
  });
