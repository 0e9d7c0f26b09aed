import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPaymentPolling } from '../../api/registrations';
import { useTest } from '../../api/tests';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { buildShareLink } from '../../utils/links';
import PaymentSheet from '../Payments/PaymentSheet';
import TestActionBar from './TestActionBar';
import TestOverview from './TestOverview';

export default function TestDetailScreen({ route }) {
  const { t } = useTranslation('tests');
  const { apiUrl, sharing } = useServices();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const testQuery = useTest(route.params.testId);
  const test = testQuery.data;
  usePendingPaymentPolling(isFocused ? test?.registration : null);

  function shareTest() {
    const message = t('detail.shareMessage', {
      title: getTestTitle(test),
      exam: test.exam,
      time: formatDate(test.startAt, 'weekdayDateTime'),
      link: buildShareLink(apiUrl, `tests/${test.id}`),
    });
    sharing.shareText(message).catch(showErrorToast);
  }

  return (
    <Screen
      title={t('detail.title')}
      actions={
        test && <IconButton icon="share-social-outline" label={t('actions.share')} onPress={shareTest} />
      }
      footer={test && <TestActionBar test={test} onRegister={() => setIsSheetOpen(true)} />}
    >
      <ScrollBody query={testQuery}>
        <QueryContent query={testQuery} skeleton={<Skeleton heroHeight={140} cardCount={3} lineCount={3} />}>
          {() => <TestOverview test={test} />}
        </QueryContent>
      </ScrollBody>
      {test && isSheetOpen && isFocused && <PaymentSheet test={test} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
