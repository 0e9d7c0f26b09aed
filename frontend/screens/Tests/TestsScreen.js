import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTests } from '../../api/tests';
import { useWallet } from '../../api/wallet';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { useServerTime } from '../../services/serverClock';
import { useProfile } from '../../stores/authStore';
import NotificationBell from '../Notifications/NotificationBell';
import TestCard from './TestCard';
import TestHero from './TestHero';
import { getTestPhase, isRegistrationOpen } from './testState';
import WalletPill from './WalletPill';

const FILTERS = ['all', 'registered', 'full_syllabus'];
const CLOCK_INTERVAL_MS = 5000;
const HERO_HEIGHT = 196;

function getDayPeriod(nowMs) {
  const hour = new Date(nowMs).getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** The next registered test, or else the next test that is open for registration. */
function findHeroTest(registeredTests = [], allTests = [], nowMs) {
  return (
    registeredTests.find((test) => getTestPhase(test, nowMs) !== 'ended') ??
    allTests.find((test) => isRegistrationOpen(getTestPhase(test, nowMs)))
  );
}

export default function TestsScreen({ navigation }) {
  const { t } = useTranslation('tests');
  const profile = useProfile();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const [filter, setFilter] = useState('all');
  const listQuery = useTests(filter);
  const allQuery = useTests('all');
  const registeredQuery = useTests('registered');
  const walletQuery = useWallet();
  const heroTest = registeredQuery.isLoading
    ? undefined
    : findHeroTest(registeredQuery.data, allQuery.data, nowMs);
  const openTest = (test) => navigation.navigate('TestDetail', { testId: test.id });
  const listedTests = listQuery.data?.filter((test) => filter !== 'all' || test.id !== heroTest?.id);
  const isOnlyHeroListed = listQuery.data?.length > 0 && listedTests.length === 0;

  function refetchTests(options) {
    registeredQuery.refetch({ cancelRefetch: false });
    walletQuery.refetch({ cancelRefetch: false });
    return listQuery.refetch(options);
  }

  const header = (
    <TabHeader
      eyebrow={t(`list.greeting.${getDayPeriod(nowMs)}`, { name: profile.displayName.split(' ')[0] })}
      title={t('list.title', { exam: profile.targetExam })}
      actions={
        <>
          <WalletPill wallet={walletQuery.data} />
          <NotificationBell />
        </>
      }
    />
  );
  const listHeader = (heroTest || allQuery.data?.length > 0 || filter !== 'all') && (
    <>
      {heroTest && <TestHero test={heroTest} onOpen={() => openTest(heroTest)} />}
      <FilterChips
        options={FILTERS.map((value) => ({ value, label: t(`list.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const empty = isOnlyHeroListed ? (
    <EmptyPlaceholder
      icon="calendar-outline"
      title={t('list.noOtherTests')}
      message={t('list.empty.all.message')}
    />
  ) : (
    <EmptyPlaceholder
      icon="calendar-outline"
      title={t(`list.empty.${filter}.title`)}
      message={t(`list.empty.${filter}.message`)}
      actionLabel={t(filter === 'all' ? 'list.changeExam' : 'actions.browse')}
      onAction={() => (filter === 'all' ? navigation.navigate('EditProfile') : setFilter('all'))}
    />
  );
  return (
    <Screen header={header}>
      <PagedList
        query={{ ...listQuery, data: listedTests, refetch: refetchTests }}
        header={listHeader}
        empty={empty}
        skeleton={<Skeleton heroHeight={listHeader ? undefined : HERO_HEIGHT} cardCount={3} lineCount={1} />}
        renderItem={({ item }) => <TestCard test={item} onPress={() => openTest(item)} />}
      />
    </Screen>
  );
}
