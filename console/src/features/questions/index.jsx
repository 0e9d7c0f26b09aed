import { IoLibraryOutline } from 'react-icons/io5';

import { BankQuestionPage, TestQuestionPage } from './editor/QuestionPages';
import { BankImportPage, TestImportPage } from './import/ImportPages';
import QuestionBankPage from './QuestionBankPage';

export default {
  navigationItems: [
    {
      path: '/questions',
      label: 'Question bank',
      icon: IoLibraryOutline,
      role: 'expert',
      attention: {
        countPath: '/staff/question-bank/review-count',
        label: 'Questions to review',
        search: 'view=review',
      },
    },
  ],
  routes: [
    { path: '/questions', Component: QuestionBankPage, role: 'expert' },
    { path: '/questions/import', Component: BankImportPage, role: 'expert' },
    { path: '/questions/:questionId', Component: BankQuestionPage, role: 'expert' },
    { path: '/tests/:testId/import', Component: TestImportPage, role: 'expert' },
    { path: '/tests/:testId/questions/:questionId', Component: TestQuestionPage, role: 'expert' },
  ],
};
