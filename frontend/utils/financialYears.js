/** 2026 -> "2026-27" */
export function formatFinancialYear(financialYear) {
  return `${financialYear}-${String(financialYear + 1).slice(-2)}`;
}
