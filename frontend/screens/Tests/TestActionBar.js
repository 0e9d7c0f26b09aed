import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { formatFee } from './formatters';
import TestCountdown from './TestCountdown';
import { isRegistered } from './testState';
import useTestAction from './useTestAction';

export default function TestActionBar({ test, onRegister }) {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const { phase, action, runAction, isMissed } = useTestAction(test, onRegister);

  if (action === null) {
    return (
      <>
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {t(`detail.unavailable.${isMissed ? 'missed' : phase}`)}
        </AppText>
        <ActionButton
          label={t('actions.browse')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Tests' })}
        />
      </>
    );
  }
  return (
    <Row gap={spacing.xl}>
      {!isRegistered(test) && (
        <View accessible>
          <AppText variant="caption" color="foregroundSecondary">
            {t('detail.fee')}
          </AppText>
          <AppText variant="heading" weight={800} isTabular>
            {formatFee(test.feeInr)}
          </AppText>
        </View>
      )}
      {isRegistered(test) && phase !== 'ended' && <TestCountdown test={test} variant="heading" />}
      <ActionButton
        variant={action === 'readRules' ? 'secondary' : 'primary'}
        label={t(`actions.${action}`)}
        onPress={runAction}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
