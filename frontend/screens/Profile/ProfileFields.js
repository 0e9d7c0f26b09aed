import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyllabus } from '../../api/config';
import AppText from '../../components/AppText';
import ChoiceRow from '../../components/ChoiceRow';
import FieldError from '../../components/FieldError';
import FormTextField from '../../components/FormTextField';
import QueryContent from '../../components/QueryContent';
import Skeleton from '../../components/Skeleton';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel } from '../../utils/labels';
import ChipGroup from './ChipGroup';

const EXAM_ICONS = { JEE: 'construct', NEET: 'medkit', UPSC: 'library' };
const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 30;

/** The name, exam and subjects, which onboarding and the profile editor share. */
export default function ProfileFields({ form: { control } }) {
  const { t } = useTranslation('profile');
  const syllabusQuery = useSyllabus();
  const exam = useController({ control, name: 'targetExam', rules: { required: t('fields.examRequired') } });
  const interests = useController({
    control,
    name: 'interests',
    rules: { required: t('fields.subjectsRequired') },
  });
  const selectedSubjects = interests.field.value;

  function validateName(name) {
    const { length } = [...name.trim().replace(/\s+/g, ' ')];
    if (length === 0) return t('fields.nameRequired');
    return length >= MIN_NAME_LENGTH || t('fields.nameTooShort');
  }

  function selectExam(targetExam, subjects) {
    if (targetExam === exam.field.value) return;
    exam.field.onChange(targetExam);
    interests.field.onChange(subjects);
  }

  function toggleSubject(subject) {
    const otherSubjects = selectedSubjects.filter((selected) => selected !== subject);
    interests.field.onChange(
      selectedSubjects.includes(subject) ? otherSubjects : [...otherSubjects, subject],
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: validateName }}
        label={t('fields.name')}
        hint={t('fields.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <QueryContent query={syllabusQuery} skeleton={<Skeleton cardCount={3} />}>
        {(syllabus) => (
          <>
            <View role="radiogroup" style={styles.exams}>
              <AppText variant="caption" weight={600} color="foregroundSecondary">
                {t('fields.exam')}
              </AppText>
              {Object.entries(syllabus).map(([name, unitsBySubject]) => (
                <ChoiceRow
                  key={name}
                  icon={EXAM_ICONS[name]}
                  title={name}
                  subtitle={t(`exams.${name}`)}
                  isSelected={name === exam.field.value}
                  onPress={() => selectExam(name, Object.keys(unitsBySubject))}
                />
              ))}
              <FieldError message={exam.fieldState.error?.message} />
            </View>
            {exam.field.value && (
              <ChipGroup
                label={t('fields.subjects')}
                role="checkbox"
                options={Object.keys(syllabus[exam.field.value]).map((value) => ({
                  value,
                  label: getSyllabusLabel(value),
                }))}
                selectedValues={selectedSubjects}
                onSelect={toggleSubject}
                error={interests.fieldState.error?.message}
              />
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  exams: { marginTop: spacing.xs, gap: spacing.sm },
});
