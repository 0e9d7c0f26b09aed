import AskQuestionScreen from './AskQuestionScreen';
import EditQuestionScreen from './EditQuestionScreen';
import ForumQuestionScreen from './ForumQuestionScreen';
import WriteAnswerScreen from './WriteAnswerScreen';

export default {
  screens: [
    { name: 'ForumQuestion', component: ForumQuestionScreen, path: 'questions/:questionId' },
    { name: 'AskQuestion', component: AskQuestionScreen, path: 'ask' },
    { name: 'EditQuestion', component: EditQuestionScreen, path: 'questions/:questionId/edit' },
    { name: 'WriteAnswer', component: WriteAnswerScreen, path: 'questions/:questionId/answer' },
  ],
};
