import { Anchor, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { Link } from 'react-router';

import { formatRupees } from '../../../../frontend/utils/numbers';
import { hasRole, useStaffProfile } from '../../api/staffProfile';
import { formatDateTime } from '../../utils/dates';

const LINKED_PAGES = {
  testId: { path: '/tests', role: 'expert' },
  duplicateId: { path: '/tests', role: 'expert' },
  questionId: { path: '/questions', role: 'expert' },
  batchId: { path: '/payout-batches', role: 'finance' },
  offerId: { path: '/scholarships', role: 'finance' },
};
const NAME_SUFFIX_PATTERN = /(Inr|Id|At)$/;

/** "reject_withdrawal" -> "Reject withdrawal", "amountInr" -> "Amount" */
export function formatIdentifier(identifier) {
  const words = identifier.replace(NAME_SUFFIX_PATTERN, '').replace(/Ids$/, 's');
  return upperFirst(words.replace(/_|(?=[A-Z])/g, ' ').toLowerCase());
}

function formatValue(name, value) {
  if (value === null) return 'None';
  if (Array.isArray(value)) return value.map((item) => formatValue(name, item)).join('; ') || 'None';
  if (typeof value === 'object') return Object.entries(value).map(formatDetail).join(', ');
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (name.endsWith('Inr')) return formatRupees(value);
  return name.endsWith('At') ? formatDateTime(value) : String(value);
}

function formatDetail([name, value]) {
  return `${formatIdentifier(name)}: ${formatValue(name, value)}`;
}

export default function AuditDetails({ details }) {
  const profile = useStaffProfile();
  return Object.entries(details).map(([name, value]) => {
    const page = LINKED_PAGES[name];
    return (
      <Text key={name} size="xs" c="dimmed" lineClamp={3} style={{ overflowWrap: 'anywhere' }}>
        {page && value && hasRole(profile, page.role) ? (
          <>
            {formatIdentifier(name)}:{' '}
            <Anchor component={Link} to={`${page.path}/${value}`} inherit underline="always">
              {value}
            </Anchor>
          </>
        ) : (
          formatDetail([name, value])
        )}
      </Text>
    );
  });
}
