import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import { useServerTimeSelector } from '../../services/serverClock';
import { AttemptStatus } from '../../stores/attemptRecord';
import { useAttemptRecord, useAttemptStore } from '../../stores/attemptStore';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import useIsDisconnected from './useIsDisconnected';

const ROUTES_THAT_RESUME = ['WaitingRoom', 'TestPlayer', 'Submitted'];

function findRunningTest(navigation) {
  if (ROUTES_THAT_RESUME.includes(navigation.getCurrentRoute()?.name)) return undefined;
  return Object.values(useAttemptStore.getState().records).find(
    ({ status }) => status === AttemptStatus.ACTIVE,
  )?.test;
}

/** Offers the attempt that was running when the app was launched. */
export default function ResumeOffer() {
  const { t } = useTranslation('liveTest');
  const navigation = use(NavigationContainerRefContext);
  const [test, setTest] = useState(() => findRunningTest(navigation));
  const isActive = useAttemptRecord(test?.id, ({ status }) => status === AttemptStatus.ACTIVE);
  const looksEnded = useServerTimeSelector((nowMs) => nowMs >= Date.parse(test?.endAt));
  const isDisconnected = useIsDisconnected();
  // A connected phone is about to learn the real time, which either ends the attempt or corrects the estimate.
  if (!isActive || (looksEnded && !isDisconnected)) return null;

  return (
    <ConfirmDialog
      isOpen
      icon="timer-outline"
      title={t('resume.title')}
      message={t('resume.message', { title: getTestTitle(test), time: formatDate(test.endAt, 'time') })}
      confirmLabel={t('resume.confirm')}
      cancelLabel={t('resume.cancel')}
      onConfirm={() => {
        setTest(undefined);
        navigation.navigate('TestPlayer', { testId: test.id });
      }}
      onCancel={() => setTest(undefined)}
    />
  );
}
