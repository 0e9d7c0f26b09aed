import { Group, NativeSelect, NumberInput, TextInput } from '@mantine/core';
import { useState } from 'react';
import { IoSearch, IoTrophyOutline } from 'react-icons/io5';

import { formatFinancialYear } from '../../../../frontend/utils/financialYears';
import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import { StudentCell } from '../../components/TwoLineCell';
import { convertIsoToIstInput } from '../../utils/dates';
import useDebouncedInput from '../../utils/useDebouncedInput';
import { useWinnings } from './api';
import ExportButtons from './ExportButtons';

const FIRST_MONTH = 4;
const YEAR_OPTION_COUNT = 8;
const MAX_AMOUNT_INR = 1_000_000_000;
const COLUMNS = [
  { title: 'Student', render: (row) => <StudentCell student={row} /> },
  { title: 'Prizes', align: 'right', render: (row) => formatCount(row.prizeCount) },
  { title: 'Largest prize', align: 'right', render: (row) => formatRupees(row.largestPrizeInr) },
  { title: 'Winnings', align: 'right', render: (row) => <b>{formatRupees(row.prizesInr)}</b> },
];

function listYearOptions() {
  const [year, month] = convertIsoToIstInput(new Date()).split('-').map(Number);
  const currentYear = month < FIRST_MONTH ? year - 1 : year;
  return Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => ({
    value: String(currentYear - index),
    label: formatFinancialYear(currentYear - index),
  }));
}

export default function WinningsPage() {
  const [yearOptions] = useState(listYearOptions);
  const [filters, setFilters] = useState({
    financialYear: yearOptions[0].value,
    search: '',
    minPrizesInr: '',
  });
  const debouncedFilters = useDebouncedInput(filters);
  const params = { ...debouncedFilters, minPrizesInr: debouncedFilters.minPrizesInr || 0 };
  const winningsQuery = useWinnings(params);
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  return (
    <>
      <PageHeader
        title="Winnings"
        description="Prizes per student from 1 April to 31 March, largest first, for tax filing."
      >
        <ExportButtons
          path="/staff/winnings/export"
          fileStem={`winnings-${formatFinancialYear(Number(params.financialYear))}`}
          params={params}
        />
      </PageHeader>
      <Group mb="md">
        <NativeSelect
          label="Financial year"
          data={yearOptions}
          value={filters.financialYear}
          onChange={(event) => updateFilters({ financialYear: event.currentTarget.value })}
        />
        <NumberInput
          label="Winnings of at least"
          placeholder="₹0"
          prefix="₹"
          max={MAX_AMOUNT_INR}
          clampBehavior="strict"
          allowDecimal={false}
          allowNegative={false}
          hideControls
          value={filters.minPrizesInr}
          onChange={(minPrizesInr) => updateFilters({ minPrizesInr })}
        />
        <TextInput
          label="Student"
          placeholder="Name, or a whole e-mail address or phone number"
          flex={1}
          maxLength={254}
          leftSection={<IoSearch aria-hidden />}
          value={filters.search}
          onChange={(event) => updateFilters({ search: event.currentTarget.value })}
        />
      </Group>
      <DataTable
        query={winningsQuery}
        columns={COLUMNS}
        getRowKey={(row) => row.userId}
        empty={
          <EmptyPlaceholder
            icon={IoTrophyOutline}
            title="No winnings match"
            message="Try another year or a lower amount."
          />
        }
      />
    </>
  );
}
