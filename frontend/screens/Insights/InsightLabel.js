import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';

/** The first line of an insight card. */
export default function InsightLabel({ label, accessory }) {
  return (
    <Row gap={6}>
      <Icon name="sparkles" size={16} color="insightForeground" />
      <AppText variant="label" color="insightForeground" style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
