import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForumAnswers, useSaveForumAnswer } from '../../api/forum';
import ContentCard from '../../components/ContentCard';
import RichText from '../../components/RichText';
import { showToast } from '../../stores/toastStore';
import AttachedImage from '../Community/AttachedImage';
import DraftScreen from '../Community/DraftScreen';
import RichTextField from '../Community/RichTextField';
import useDraftForm from '../Community/useDraftForm';
import QuestionLoader from './QuestionLoader';
import QuestionTitle from './QuestionTitle';

function AnswerForm({ title, question, answer }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const save = useSaveForumAnswer(question.id, answer?.id);
  const draftKey = answer ? `edit:${answer.id}` : `answer:${question.id}`;
  const draft = useDraftForm(draftKey, { text: answer?.text ?? '', image: answer?.image ?? null });

  function returnToQuestion() {
    showToast(t(answer ? 'answer.edited' : 'answer.posted'));
    navigation.goBack();
  }

  return (
    <DraftScreen
      title={title}
      draft={draft}
      mutation={save}
      submitLabel={t(answer ? 'actions.save' : 'answer.submit')}
      onSubmit={draft.createSubmitHandler(save, returnToQuestion)}
    >
      <ContentCard>
        <QuestionTitle question={question} />
        {question.body.length > 0 && (
          <RichText value={question.body} fontSize={14} color="foregroundSecondary" />
        )}
        <AttachedImage image={question.image} />
      </ContentCard>
      <RichTextField
        control={draft.form.control}
        label={t('answer.label')}
        placeholder={t('answer.placeholder')}
        validate={(text) => text.trim() !== '' || t('answer.required')}
      />
    </DraftScreen>
  );
}

/** `answerId` edits an answer that the question's screen has loaded. */
export default function WriteAnswerScreen({ route }) {
  const { t } = useTranslation('forum');
  const { questionId, answerId } = route.params;
  const answer = useForumAnswers(questionId).data?.find(({ id }) => id === answerId);
  const title = t(answer ? 'answer.editTitle' : 'answer.title');
  return (
    <QuestionLoader questionId={questionId} title={title}>
      {(question) => <AnswerForm key={answer?.id} title={title} question={question} answer={answer} />}
    </QuestionLoader>
  );
}
