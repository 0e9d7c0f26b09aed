import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';

import { useResponseSheet, useSetBookmark, useSolution } from '../../api/solutions';
import ActionButton from '../../components/ActionButton';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { playSelectionHaptic } from '../../services/haptics';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { spacing } from '../../theme/metrics';
import { ChallengeDraftGuard } from './ChallengeSection';
import QuestionReview from './QuestionReview';
import QuestionStrip from './QuestionStrip';

const FILTERS = {
  all: () => true,
  wrong: (row) => row.outcome === 'wrong',
  skipped: (row) => row.outcome === 'skipped',
  marked: (row) => row.marked,
  correct: (row) => row.outcome === 'correct',
  challenged: (row) => row.challenge !== null,
};

function buildFilterOptions(t, rows) {
  return Object.entries(FILTERS)
    .filter(([name, matches]) => name !== 'challenged' || rows.some(matches))
    .map(([name, matches]) => ({
      value: name,
      label: `${t(`solutions.filters.${name}`)} ${rows.filter(matches).length}`,
    }));
}

function BookmarkButton({ attemptId, row }) {
  const { t } = useTranslation('results');
  const setBookmark = useSetBookmark(attemptId);

  function toggleBookmark() {
    const isBookmarked = !row.isBookmarked;
    playSelectionHaptic();
    setBookmark.mutate(
      { questionId: row.questionId, isBookmarked },
      {
        onSuccess: () => showToast(t(isBookmarked ? 'revision.added' : 'revision.removed')),
        onError: showErrorToast,
      },
    );
  }

  return (
    <IconButton
      icon={row.isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={row.isBookmarked ? 'primaryForeground' : 'foreground'}
      label={t(row.isBookmarked ? 'revision.remove' : 'revision.add')}
      onPress={toggleBookmark}
    />
  );
}

export default function SolutionsScreen({ route }) {
  const { t, i18n } = useTranslation('results');
  const { attemptId, questionId: initialQuestionId, filter: initialFilter } = route.params;
  const query = useResponseSheet(attemptId);
  const [filter, setFilter] = useState(Object.hasOwn(FILTERS, initialFilter) ? initialFilter : 'all');
  const [selectedId, setSelectedId] = useState(initialQuestionId);
  const [chosenLanguage, setChosenLanguage] = useState(null);
  const [challengeDrafts] = useState(() => createStore(() => ({})));

  const sheet = query.data;
  const rows = sheet?.rows.filter(FILTERS[filter]) ?? [];
  const index = Math.max(
    0,
    rows.findIndex(({ questionId }) => questionId === selectedId),
  );
  const [previousRow, row, nextRow] = [rows[index - 1], rows[index], rows[index + 1]];
  // Loads the next question before the student moves to it.
  useSolution(attemptId, nextRow?.questionId);

  const bodyRef = useRef(null);
  useEffect(() => {
    bodyRef.current.scrollTo({ y: 0, animated: false });
  }, [row?.questionId]);

  function changeFilter(name) {
    setFilter(name);
    setSelectedId(undefined);
  }

  const footer = row && (
    <Row>
      <ActionButton
        variant="secondary"
        icon="chevron-back"
        label={t('solutions.previous')}
        disabled={!previousRow}
        style={styles.footerButton}
        onPress={() => setSelectedId(previousRow.questionId)}
      />
      <ActionButton
        trailingIcon="chevron-forward"
        label={t('solutions.next')}
        disabled={!nextRow}
        style={styles.footerButton}
        onPress={() => setSelectedId(nextRow.questionId)}
      />
    </Row>
  );

  return (
    <Screen
      title={t('solutions.title')}
      actions={row && !sheet.isProvisional && <BookmarkButton attemptId={attemptId} row={row} />}
      footer={footer}
    >
      {sheet && (
        <View style={styles.navigation}>
          <FilterChips value={filter} onChange={changeFilter} options={buildFilterOptions(t, sheet.rows)} />
          {row && <QuestionStrip key={filter} rows={rows} selectedIndex={index} onSelect={setSelectedId} />}
        </View>
      )}
      <ScrollBody ref={bodyRef} query={query}>
        <QueryContent query={query} skeleton={<Skeleton heroHeight={140} />}>
          {() =>
            row ? (
              <QuestionReview
                key={row.questionId}
                attemptId={attemptId}
                sheet={sheet}
                row={row}
                challengeDrafts={challengeDrafts}
                language={chosenLanguage ?? i18n.language}
                onLanguageChange={setChosenLanguage}
              />
            ) : (
              <EmptyPlaceholder
                icon="checkmark-done"
                title={t(`solutions.empty.${filter}`)}
                actionLabel={t('solutions.showAll')}
                onAction={() => changeFilter('all')}
              />
            )
          }
        </QueryContent>
      </ScrollBody>
      {sheet && <ChallengeDraftGuard sheet={sheet} drafts={challengeDrafts} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  navigation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  footerButton: { flex: 1 },
});
