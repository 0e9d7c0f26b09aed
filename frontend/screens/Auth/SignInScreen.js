import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import Row from '../../components/Row';
import ScoreDistribution, { buildMotifCounts } from '../../components/ScoreDistribution';
import Touchable from '../../components/Touchable';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import AddressForm from './AddressForm';
import LanguageToggle from './LanguageToggle';

const MOTIF_COUNTS = buildMotifCounts(34);
const MOTIF_MARKER_INDEX = 26;
const MOTIF_HEIGHT_RATIO = 0.145;
// Keeps the button below the field visible above the keyboard.
const KEYBOARD_CLEARANCE = BUTTON_HEIGHT + 2 * spacing.xxl;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const safePadding = { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.sm };

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, safePadding]}
    >
      <Row gap={10}>
        <BrandMark />
        <AppText variant="heading" style={styles.brandName}>
          {t('appName')}
        </AppText>
        <LanguageToggle />
      </Row>
      <View style={styles.pitch}>
        <ScoreDistribution
          counts={MOTIF_COUNTS}
          markerIndex={MOTIF_MARKER_INDEX}
          markerLabel={t('you')}
          height={height * MOTIF_HEIGHT_RATIO}
        />
        <AppText variant="headline" role="heading" style={styles.headline}>
          {t('signIn.headline')}
        </AppText>
        <AppText color="foregroundSecondary">{t('signIn.pitch')}</AppText>
      </View>
      <AddressForm onCodeSent={(request) => navigation.navigate('CodeEntry', request)} />
      <Touchable role="link" onPress={() => navigation.navigate('Rules')} style={styles.rulesLink}>
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {t('signIn.consentPrefix')}
          <AppText variant="caption" color="primaryForeground">
            {t('signIn.consentLink')}
          </AppText>
          {t('signIn.consentSuffix')}
        </AppText>
      </Touchable>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  brandName: { flex: 1 },
  pitch: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl, gap: spacing.md },
  headline: { marginTop: spacing.lg },
  rulesLink: { minHeight: MIN_TOUCH_SIZE, marginTop: spacing.xs, justifyContent: 'center' },
});
