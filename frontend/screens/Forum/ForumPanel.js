import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForumQuestions } from '../../api/forum';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import FilterChips from '../../components/FilterChips';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { useProfile } from '../../stores/authStore';
import useRefetchPause from '../Community/useRefetchPause';
import useSubjectOptions from '../Community/useSubjectOptions';
import QuestionList from './QuestionList';
import SortTabs from './SortTabs';

export default function ForumPanel() {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const { isSuspended } = useProfile();
  const [selectedSubject, setSelectedSubject] = useState(null);
  const [sort, setSort] = useState('newest');
  const subjectOptions = useSubjectOptions();
  // A change of exam can remove the selected subject.
  const subject = subjectOptions.some(({ value }) => value === selectedSubject) ? selectedSubject : null;
  const { queryOptions, onScroll } = useRefetchPause();
  const query = useForumQuestions({ subject, sort }, queryOptions);
  const askQuestion = () => navigation.navigate('AskQuestion', subject ? { subject } : {});
  const emptyKey = sort === 'unanswered' ? 'empty.unanswered' : 'empty.all';

  return (
    <>
      <QuestionList
        query={query}
        onScroll={onScroll}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        header={
          <>
            <FilterChips
              options={[{ value: null, label: t('allSubjects') }, ...subjectOptions]}
              value={subject}
              onChange={setSelectedSubject}
            />
            <SortTabs value={sort} onChange={setSort} />
          </>
        }
        empty={
          <EmptyPlaceholder
            icon="help-circle-outline"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
            actionLabel={t('ask.first')}
            onAction={askQuestion}
          />
        }
      />
      {!isSuspended && <FloatingButton icon="add" size={28} label={t('ask.title')} onPress={askQuestion} />}
    </>
  );
}
