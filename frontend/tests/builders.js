export function buildProfile(overrides) {
  return {
    id: 'user-1',
    displayName: 'Riya S.',
    email: 'riya@example.com',
    phone: null,
    targetExam: 'JEE',
    interests: ['Physics'],
    language: 'en',
    roles: [],
    isOnboarded: true,
    isSuspended: false,
    isOnLeaderboards: true,
    areResultsPublic: false,
    mutedNotificationCategories: [],
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}

export function buildErrorBody(code, details = {}) {
  return { code, message: code, details };
}
