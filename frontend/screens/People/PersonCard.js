import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ContentCard from '../../components/ContentCard';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import UserRow from '../../components/UserRow';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { useProfile } from '../../stores/authStore';
import { getSyllabusLabel } from '../../utils/labels';
import ConnectionActions, { getRelation } from './ConnectionActions';

function SuggestionReasons({ suggestion: { sharedTestCount, sharedInterests, sharedLanguage } }) {
  const { t } = useTranslation('people');
  if (!sharedTestCount && !sharedInterests.length && !sharedLanguage) return null;
  return (
    <Row wraps gap={6}>
      {sharedTestCount > 0 && (
        <StatusTag tone="success" icon="timer" label={t('reasons.tests', { count: sharedTestCount })} />
      )}
      {sharedInterests.map((interest) => (
        <StatusTag key={interest} tone="primary" icon="book" label={getSyllabusLabel(interest)} />
      ))}
      {sharedLanguage && <StatusTag icon="language" label={LANGUAGE_NAMES[sharedLanguage]} />}
    </Row>
  );
}

/** `person` is a `SuggestedUser` or a `ConnectionListItem`. */
export default function PersonCard({ person }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { user, sharedExam, targetExam } = person;
  const isSuggestion = 'sharedInterests' in person;
  const connection = isSuggestion ? person.connection : person;
  const hasTwoActions = getRelation(connection, useProfile().id) === 'incoming';
  const actions = <ConnectionActions user={user} connection={connection} isCompact />;
  const exam = sharedExam ?? targetExam;

  return (
    <ContentCard>
      <Row>
        <UserRow
          user={user}
          subtitle={exam && t(isSuggestion ? 'reasons.exam' : 'preparingFor', { exam })}
          trailing={hasTwoActions ? undefined : false}
          style={styles.identity}
          onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        />
        {!hasTwoActions && actions}
      </Row>
      {isSuggestion && <SuggestionReasons suggestion={person} />}
      {hasTwoActions && actions}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, paddingVertical: 0 },
});
