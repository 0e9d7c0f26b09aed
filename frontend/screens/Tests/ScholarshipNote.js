import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useScholarshipOffers } from '../../api/scholarships';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';

/** Counts the offers with a free seat that are open when the results of `test` publish. */
export default function ScholarshipNote({ test }) {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const { data: openOffers = [] } = useScholarshipOffers(test.exam);
  const offers = openOffers
    .filter((offer) => Date.parse(offer.closesAt) > Date.parse(test.resultsAt))
    .filter((offer) => offer.awardedCount < offer.seats)
    .sort((first, second) => first.minPercentile - second.minPercentile);
  const [lowestOffer] = offers;
  return (
    <RowGroup>
      <ListRow
        icon="school"
        tone="insight"
        title={t('scholarships.title', { count: offers.length })}
        subtitle={
          lowestOffer
            ? t('scholarships.criteria', {
                percentile: lowestOffer.minPercentile,
                count: lowestOffer.minTests,
              })
            : t('scholarships.futureOffers')
        }
        onPress={() => navigation.navigate('Scholarships', { exam: test.exam })}
      />
    </RowGroup>
  );
}
