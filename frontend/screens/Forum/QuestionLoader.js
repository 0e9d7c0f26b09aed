import { useForumQuestion } from '../../api/forum';
import QueryContent, { getAvailableData } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';

/** Calls `children` with the question, and until then shows its state on a screen named `title`. */
export default function QuestionLoader({ questionId, title, children }) {
  const query = useForumQuestion(questionId);
  const question = getAvailableData(query);
  if (question) return children(question);
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryContent query={query} />
      </ScrollBody>
    </Screen>
  );
}
