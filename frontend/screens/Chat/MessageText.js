import { StyleSheet, Text } from 'react-native';

import AppText from '../../components/AppText';
import { useServices } from '../../services/ServicesContext';

// Sentence punctuation after a link is not part of it. The group makes `split` keep the links, at odd indexes.
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,!?;:)।])/;

/** Plain text in which only http and https links are tappable. */
export default function MessageText({ text, color }) {
  const { browser } = useServices();
  return (
    <AppText color={color}>
      {text.split(LINK_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} role="link" style={styles.link} onPress={() => browser.openLink(part)}>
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
