export function buildBreadcrumbs(test) {
  if (!test) return [{ label: 'Question bank', to: '/questions' }];
  return [
    { label: 'Tests', to: '/tests' },
    { label: test.title, to: `/tests/${test.id}` },
  ];
}
