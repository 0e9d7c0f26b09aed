import { hasRole, useStaffProfile } from '../../api/staffProfile';

export default function useIsEditor() {
  return hasRole(useStaffProfile(), 'editor');
}
