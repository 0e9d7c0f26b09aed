import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useForumAnswers, useForumQuestion } from '../../api/forum';
import ActionButton from '../../components/ActionButton';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { getAvailableData } from '../../components/QueryContent';
import RichText from '../../components/RichText';
import Screen from '../../components/Screen';
import { useProfile } from '../../stores/authStore';
import { getSyllabusLabel } from '../../utils/labels';
import ActionBar, { UpvoteButton } from '../Community/ActionBar';
import AttachedImage from '../Community/AttachedImage';
import AuthorLine from '../Community/AuthorLine';
import ContributionMenu from '../Community/ContributionMenu';
import ShareButton from '../Community/ShareButton';
import SuspensionGuard from '../Community/SuspensionGuard';
import ThreadList from '../Community/ThreadList';
import AnswerCard from './AnswerCard';
import QuestionTitle from './QuestionTitle';
import TestQuestionQuote from './TestQuestionQuote';

function QuestionDetail({ question }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const solvedTag = { tone: 'success', icon: 'checkmark-circle', label: t('solved') };
  const menu = (
    <ContributionMenu
      type="question"
      contribution={question}
      onEdit={() => navigation.navigate('EditQuestion', { questionId: question.id })}
      onRemoved={() => navigation.goBack()}
    />
  );

  return (
    <ContentCard>
      <AuthorLine
        contribution={question}
        detail={getSyllabusLabel(question.subject)}
        tag={question.isSolved ? solvedTag : undefined}
      />
      <QuestionTitle question={question} variant="heading" />
      {question.body.length > 0 && <RichText value={question.body} />}
      <AttachedImage image={question.image} />
      {question.testId && <TestQuestionQuote reference={question} hasSolutionLink />}
      <ActionBar trailing={menu}>
        <UpvoteButton type="question" contribution={question} />
        <ShareButton title={t('share')} path={`questions/${question.id}`} summary={question.title} />
      </ActionBar>
    </ContentCard>
  );
}

export default function ForumQuestionScreen({ navigation, route }) {
  const { t } = useTranslation('forum');
  const { questionId } = route.params;
  const profile = useProfile();
  const questionQuery = useForumQuestion(questionId);
  const answerQuery = useForumAnswers(questionId);
  const question = getAvailableData(questionQuery);
  const isViewerAsker = question?.author.id === profile.id;
  const footer = question && (
    <SuspensionGuard>
      <ActionButton
        variant={isViewerAsker ? 'secondary' : 'primary'}
        icon="create-outline"
        label={t('answer.title')}
        onPress={() => navigation.navigate('WriteAnswer', { questionId })}
      />
    </SuspensionGuard>
  );

  return (
    <Screen title={t('questionTitle')} footer={footer}>
      <ThreadList
        parentQuery={questionQuery}
        replyQuery={answerQuery}
        renderParent={(parent) => <QuestionDetail question={parent} />}
        renderHeading={({ answerCount }) =>
          answerCount > 0 ? t('answerCount', { count: answerCount }) : t('answers')
        }
        renderItem={({ item }) => <AnswerCard answer={item} isViewerAsker={isViewerAsker} />}
        empty={
          <EmptyPlaceholder
            icon="chatbubbles-outline"
            title={t('noAnswers.title')}
            message={t(isViewerAsker ? 'noAnswers.asker' : 'noAnswers.reader')}
          />
        }
      />
    </Screen>
  );
}
