import { createContext, use } from 'react';

export const StaffProfileContext = createContext(null);

/** @returns {import('../../../frontend/api/schema').components['schemas']['StaffAccount']} */
export function useStaffProfile() {
  return use(StaffProfileContext);
}

/** An editor can do all that an expert can. */
export function hasRole(profile, role) {
  return profile.roles.includes(role) || (role === 'expert' && profile.roles.includes('editor'));
}

export function useIsEditor() {
  return hasRole(useStaffProfile(), 'editor');
}
