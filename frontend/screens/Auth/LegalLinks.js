import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClientConfig } from '../../api/config';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../stores/toastStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

export default function LegalLinks({ onOpenRules }) {
  const { t } = useTranslation('auth');
  const { browser } = useServices();
  const privacyPolicyUrl = useClientConfig().data?.privacyPolicyUrl;
  return (
    <Row wraps justify="center" gap={spacing.lg} style={styles.links}>
      <Touchable role="link" onPress={onOpenRules} style={styles.link}>
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {t('signIn.consentPrefix')}
          <AppText variant="caption" color="primaryForeground">
            {t('signIn.consentLink')}
          </AppText>
          {t('signIn.consentSuffix')}
        </AppText>
      </Touchable>
      {privacyPolicyUrl ? (
        <Touchable
          role="link"
          onPress={() => browser.openLink(privacyPolicyUrl).catch(showErrorToast)}
          style={styles.link}
        >
          <AppText variant="caption" color="primaryForeground">
            {t('signIn.privacyLink')}
          </AppText>
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: spacing.xs, rowGap: 0 },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
});
