import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../../components/ListRow';

export default function OfferHeading({ offer }) {
  const { i18n } = useTranslation();
  const benefit = (i18n.language === 'hi' && offer.benefitHi) || offer.benefit;
  return (
    <ListRow icon="school" tone="insight" title={offer.institution} subtitle={benefit} style={styles.row} />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
