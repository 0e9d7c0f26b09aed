import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSaveForumQuestion } from '../../api/forum';
import DraftScreen from '../Community/DraftScreen';
import SubjectField from '../Community/SubjectField';
import useDraftForm from '../Community/useDraftForm';
import QuestionFields, { buildQuestionBody } from './QuestionFields';
import QuestionLoader from './QuestionLoader';

function EditQuestionForm({ question }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const { id, title, text, image, subject } = question;
  const edit = useSaveForumQuestion(id);
  const draft = useDraftForm(`edit:${id}`, { title, text, image, subject });
  return (
    <DraftScreen
      title={t('editQuestion')}
      draft={draft}
      mutation={edit}
      submitLabel={t('actions.save')}
      onSubmit={draft.createSubmitHandler(edit, () => navigation.goBack(), buildQuestionBody)}
    >
      <SubjectField control={draft.form.control} exam={question.exam} isRequired />
      <QuestionFields control={draft.form.control} />
    </DraftScreen>
  );
}

export default function EditQuestionScreen({ route }) {
  const { t } = useTranslation('forum');
  return (
    <QuestionLoader questionId={route.params.questionId} title={t('editQuestion')}>
      {(question) => <EditQuestionForm question={question} />}
    </QuestionLoader>
  );
}
