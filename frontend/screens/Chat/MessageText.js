import { StyleSheet, Text } from 'react-native';

import AppText from '../../components/AppText';
import useOpenLink from '../../components/useOpenLink';

// Sentence punctuation after a link is not part of it. The group makes `split` keep the links, at odd indexes.
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,!?;:)।])/;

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
