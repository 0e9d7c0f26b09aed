import { StyleSheet, Text } from 'react-native';

import AppText from '../../components/AppText';
import useOpenLink from '../../components/useOpenLink';

// A link has only paired parentheses, and does not end with sentence punctuation.
// The outer group makes `split` keep the links, at odd indexes.
const LINK_PATTERN = /(https?:\/\/(?:[^\s()]|\([^\s()]*\))+(?<![.,!?;:।]))/;

/** Plain text in which only http and https links are tappable. A link takes the touch, so it needs `onLongPress` too. */
export default function MessageText({ text, color, onLongPress }) {
  const openLink = useOpenLink();
  return (
    <AppText color={color}>
      {text.split(LINK_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openLink(part)}
            onLongPress={onLongPress}
          >
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
