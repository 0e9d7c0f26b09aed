import { useSyllabus } from '../../api/config';
import { useProfile } from '../../stores/authStore';
import { getSyllabusLabel } from '../../utils/labels';

/** Returns the subjects of `exam`, by default the student's own. Their interests stand in while offline. */
export default function useSubjectOptions(exam) {
  const { targetExam, interests } = useProfile();
  const units = useSyllabus().data?.[exam ?? targetExam];
  return (units ? Object.keys(units) : interests).map((value) => ({ value, label: getSyllabusLabel(value) }));
}
