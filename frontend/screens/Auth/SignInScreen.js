import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import Row from '../../components/Row';
import ScoreDistribution, { buildMotifCounts } from '../../components/ScoreDistribution';
import { BUTTON_HEIGHT, spacing } from '../../theme/metrics';
import UnfinishedTestNotice from '../LiveTest/UnfinishedTestNotice';
import AddressForm from './AddressForm';
import LanguageToggle from './LanguageToggle';
import LegalLinks from './LegalLinks';

const MOTIF_COUNTS = buildMotifCounts(34);
const MOTIF_MARKER_INDEX = 26;
const MOTIF_HEIGHT_RATIO = 0.145;
// Keeps the button below the field visible above the keyboard.
const KEYBOARD_CLEARANCE = BUTTON_HEIGHT + 2 * spacing.xxl;

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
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
      <View style={styles.form}>
        <UnfinishedTestNotice />
        <AddressForm onCodeSent={(request) => navigation.navigate('CodeEntry', request)} />
      </View>
      <LegalLinks onOpenRules={() => navigation.navigate('Rules')} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xl, paddingHorizontal: spacing.xxl },
  brandName: { flex: 1 },
  pitch: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxl, gap: spacing.md },
  headline: { marginTop: spacing.lg },
  form: { gap: spacing.lg },
});
