export function buildSavedDestination(overrides) {
  return {
    id: 'destination-1',
    destType: 'bank',
    institutionName: 'HDFC Bank',
    lastDigits: '4821',
    accountNumber: '••••4821',
    ifsc: 'HDFC0001234',
    holderName: 'Riya Sharma',
    walletProvider: null,
    walletNumber: null,
    lastFailure: null,
    ...overrides,
  };
}

export function buildWithdrawal(overrides) {
  return {
    ...buildSavedDestination(),
    id: 'withdrawal-1',
    reference: 'KW00000001',
    amountInr: 200,
    status: 'pending',
    reason: null,
    bankReference: null,
    isClosingAccount: false,
    createdAt: '2027-01-10T06:00:00Z',
    approvedAt: null,
    paidAt: null,
    reversedAt: null,
    ...overrides,
  };
}

export function buildWallet(overrides) {
  return {
    balanceInr: 300,
    onHoldInr: 0,
    totalWonInr: 500,
    prizeCount: 2,
    minWithdrawalInr: 100,
    openWithdrawals: [],
    ...overrides,
  };
}

export function buildTransaction(overrides) {
  return {
    id: 1,
    type: 'prize',
    amountInr: 500,
    refId: 'attempt-1',
    testId: 'test-1',
    attemptId: 'attempt-1',
    withdrawalId: null,
    description: 'Mock Test 1',
    descriptionHi: 'मॉक टेस्ट 1',
    createdAt: '2027-01-10T06:00:00Z',
    ...overrides,
  };
}
