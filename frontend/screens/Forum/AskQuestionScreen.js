import { useTranslation } from 'react-i18next';

import { useSaveForumQuestion } from '../../api/forum';
import { showToast } from '../../stores/toastStore';
import DraftScreen from '../Community/DraftScreen';
import SubjectField from '../Community/SubjectField';
import useDraftForm from '../Community/useDraftForm';
import QuestionFields, { buildQuestionBody } from './QuestionFields';
import { ExistingDiscussions, SimilarQuestions } from './RelatedQuestions';
import TestQuestionQuote from './TestQuestionQuote';

/** `testId` and `questionId` make it a discussion of that published test question. */
export default function AskQuestionScreen({ navigation, route }) {
  const { t } = useTranslation('forum');
  const { testId, questionId, subject = null, title = '' } = route.params ?? {};
  const reference = testId && questionId ? { testId, testQuestionId: questionId } : null;
  const creation = useSaveForumQuestion(null, reference);
  const draftKey = reference ? `discussion:${testId}:${questionId}` : 'question';
  const draft = useDraftForm(draftKey, { title, text: '', image: null, subject });
  const { control } = draft.form;

  function showQuestion(question) {
    showToast(t('ask.posted'));
    navigation.replace('ForumQuestion', { questionId: question.id });
  }

  return (
    <DraftScreen
      title={t(reference ? 'ask.discussTitle' : 'ask.title')}
      draft={draft}
      mutation={creation}
      submitLabel={t('ask.submit')}
      onSubmit={draft.createSubmitHandler(creation, showQuestion, buildQuestionBody)}
    >
      {reference ? (
        <>
          <TestQuestionQuote reference={reference} />
          <ExistingDiscussions reference={reference} />
        </>
      ) : (
        <SubjectField control={control} isRequired />
      )}
      <QuestionFields control={control}>
        {!reference && <SimilarQuestions control={control} />}
      </QuestionFields>
    </DraftScreen>
  );
}
