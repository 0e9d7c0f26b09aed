import PagedList from '../../components/PagedList';
import Skeleton from '../../components/Skeleton';
import QuestionCard from './QuestionCard';

function renderQuestion({ item }) {
  return <QuestionCard question={item} />;
}

/** Takes the props of `PagedList`. */
export default function QuestionList(listProps) {
  return <PagedList renderItem={renderQuestion} skeleton={<Skeleton lineCount={2} />} {...listProps} />;
}
