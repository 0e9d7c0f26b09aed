import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';

export default function SharedPost() {
  const { t } = useTranslation('chat');
  return (
    <Row gap={spacing.md} style={styles.post}>
      <IconTile icon="newspaper" />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1}>
          {t('message.sharedPost')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  post: { width: 244, maxWidth: '100%', paddingTop: spacing.xs },
  text: { flex: 1 },
});
