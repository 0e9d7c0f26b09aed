export function buildOtherUser(overrides) {
  return { id: 'user-2', displayName: 'Arjun K.', isDeleted: false, isExpert: false, ...overrides };
}

/** Message `id` follows message `id - 1`, and is received unless `senderId` is overridden. */
export function buildMessage(id, overrides) {
  return {
    id,
    previousId: id - 1,
    chatId: 'chat-1',
    senderId: 'user-2',
    clientId: `client-${id}`,
    text: `Line ${id}`,
    imageUrl: null,
    postId: null,
    isHidden: false,
    createdAt: '2027-01-10T07:11:00Z',
    ...overrides,
  };
}

export function buildChat(overrides) {
  return {
    id: 'chat-1',
    user: buildOtherUser(),
    isConnected: true,
    isOnline: false,
    lastMessage: buildMessage(1),
    unreadCount: 0,
    otherLastReadMessageId: 0,
    ...overrides,
  };
}

/** An incoming request by default. */
export function buildConnection(overrides) {
  return {
    id: 'connection-1',
    fromId: 'user-2',
    toId: 'user-1',
    status: 'requested',
    user: buildOtherUser(),
    targetExam: 'JEE',
    ...overrides,
  };
}

export function buildPublicProfile(overrides) {
  return {
    user: buildOtherUser(),
    targetExam: 'JEE',
    interests: ['Physics'],
    language: 'en',
    credentials: null,
    createdAt: '2026-11-01T00:00:00Z',
    isStaff: false,
    connectionCount: 4,
    sharedTestCount: 2,
    connection: null,
    results: null,
    ...overrides,
  };
}

export function buildNotification(overrides) {
  return {
    id: 1,
    kind: 'prize_credited',
    parameters: { testTitle: 'Test 7', amountInr: 1500 },
    actor: null,
    createdAt: '2027-01-10T07:11:00Z',
    readAt: null,
    ...overrides,
  };
}
