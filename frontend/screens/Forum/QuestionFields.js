import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FormTextField from '../../components/FormTextField';
import RichTextField from '../Community/RichTextField';

const MIN_TITLE_LENGTH = 10;
const MAX_TITLE_LENGTH = 150;

export function buildQuestionBody({ title, subject }) {
  return { title, subject };
}

/** The title and details of a question, with `children` between them. */
export default function QuestionFields({ control, children }) {
  const { t } = useTranslation('forum');
  const checkTitle = (title) =>
    title.trim().length >= MIN_TITLE_LENGTH || t('ask.shortTitle', { count: MIN_TITLE_LENGTH });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: checkTitle }}
        label={t('ask.question')}
        placeholder={t('ask.questionPlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        inputStyle={styles.titleInput}
      />
      {children}
      <RichTextField control={control} label={t('ask.details')} placeholder={t('ask.detailsPlaceholder')} />
    </>
  );
}

const styles = StyleSheet.create({
  titleInput: { minHeight: 68 },
});
