import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useProfile } from '../../stores/authStore';
import ApplicationList from './ApplicationList';
import OfferList from './OfferList';

const SECTIONS = ['offers', 'applications'];

export default function ScholarshipsScreen({ navigation, route }) {
  const { t } = useTranslation('scholarships');
  const { targetExam } = useProfile();
  const { section = 'offers', exam = targetExam } = route.params ?? {};
  const showSection = (value) => navigation.setParams({ section: value });
  const header = (
    <SegmentedControl
      options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
      value={section}
      onChange={showSection}
    />
  );

  return (
    <Screen title={t('title')}>
      {section === 'offers' ? (
        <OfferList
          exam={exam}
          header={header}
          onBrowseTests={() => navigation.popTo('Tabs', { screen: 'Tests' })}
        />
      ) : (
        <ApplicationList header={header} onBrowseOffers={() => showSection('offers')} />
      )}
    </Screen>
  );
}
