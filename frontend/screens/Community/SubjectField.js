import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../Profile/ChipGroup';
import useSubjectOptions from './useSubjectOptions';

/** The `subject` field of a form. A second tap clears an optional subject. */
export default function SubjectField({ control, exam, isRequired }) {
  const { t } = useTranslation('community');
  const options = useSubjectOptions(exam);
  const rules = { required: isRequired && t('compose.subjectRequired') };
  const { field, fieldState } = useController({ control, name: 'subject', rules });
  return (
    <ChipGroup
      label={t(isRequired ? 'compose.subject' : 'compose.optionalSubject')}
      role="radio"
      options={options}
      selectedValues={[field.value]}
      error={fieldState.error?.message}
      onSelect={(subject) => field.onChange(subject === field.value && !isRequired ? null : subject)}
    />
  );
}
