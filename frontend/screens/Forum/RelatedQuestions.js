import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDiscussions } from '../../api/forum';
import { useSearch } from '../../api/search';
import ActionButton from '../../components/ActionButton';
import RowGroup from '../../components/RowGroup';
import Touchable from '../../components/Touchable';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import useDebouncedValue from '../Community/useDebouncedValue';
import { AnswerCountTag } from './QuestionCard';
import QuestionTitle from './QuestionTitle';

const MIN_SUGGESTION_LENGTH = 6;

/** Suggestions are optional, so nothing is shown while they load or if they fail. */
function RelatedQuestions({ label, query }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  if (!query.data?.length) return null;
  return (
    <RowGroup label={label}>
      {query.data.map((question) => (
        <Touchable
          key={question.id}
          onPress={() => navigation.push('ForumQuestion', { questionId: question.id })}
          style={styles.question}
        >
          <QuestionTitle question={question} />
          <Row>
            <AnswerCountTag question={question} />
          </Row>
        </Touchable>
      ))}
      {query.hasNextPage && (
        <ActionButton
          isCompact
          variant="text"
          label={t('showMore')}
          isLoading={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </RowGroup>
  );
}

function SimilarQuestionResults({ title }) {
  const { t } = useTranslation('forum');
  return <RelatedQuestions label={t('ask.similar')} query={useSearch('similar-questions', title)} />;
}

export function SimilarQuestions({ control }) {
  const title = useDebouncedValue(useWatch({ control, name: 'title' }).trim());
  return title.length >= MIN_SUGGESTION_LENGTH ? <SimilarQuestionResults title={title} /> : null;
}

export function ExistingDiscussions({ reference }) {
  const { t } = useTranslation('forum');
  return <RelatedQuestions label={t('ask.discussions')} query={useDiscussions(reference)} />;
}

const styles = StyleSheet.create({
  question: { paddingVertical: spacing.md, gap: 6 },
});
