import { normalizeAddress } from '../../utils/addresses';
import {
  isAccountNumber,
  isHolderName,
  isIfsc,
  normalizeHolderName,
  normalizeIdentifier,
} from '../../utils/bankAccounts';

/** The `destinationId` of a destination that is typed into the form. */
export const NEW_DESTINATION = 'new';

const AMOUNT_PATTERN = /^[0-9]+$/;
const BANK_CODE_LENGTH = 4;
const QUICK_AMOUNTS_INR = [100, 500, 1000, 5000];
// With the whole balance, this many fill one line on a 320 px screen.
const MAX_QUICK_AMOUNT_COUNT = 2;

/** "1,200" -> 1200. Returns null for anything but whole rupees. */
function parseAmount(text) {
  const digits = text.replace(/[\s,₹]/g, '');
  return AMOUNT_PATTERN.test(digits) ? Number(digits) : null;
}

export function findBankName(bankNames, ifsc) {
  return bankNames[normalizeIdentifier(ifsc).slice(0, BANK_CODE_LENGTH)] ?? null;
}

export function listQuickAmounts(balanceInr) {
  const lowerAmounts = QUICK_AMOUNTS_INR.filter((amountInr) => amountInr < balanceInr);
  return [...lowerAmounts.slice(-MAX_QUICK_AMOUNT_COUNT), balanceInr];
}

export function buildDefaultValues(savedDestinations, initialAmountInr) {
  return {
    amount: String(initialAmountInr ?? ''),
    destinationId: savedDestinations.find(({ lastFailure }) => !lastFailure)?.id ?? NEW_DESTINATION,
    destType: 'bank',
    accountNumber: '',
    repeatedAccountNumber: '',
    ifsc: '',
    holderName: '',
    walletProvider: null,
    walletNumber: '',
    shouldSaveDestination: true,
  };
}

function findAmountError(text, { balanceInr, minWithdrawalInr }) {
  if (text.trim() === '') return 'withdraw.errors.missingAmount';
  const amountInr = parseAmount(text);
  if (amountInr === null) return 'withdraw.errors.amount';
  if (amountInr > balanceInr) return 'errors.insufficient_balance';
  return amountInr < minWithdrawalInr && 'errors.withdrawal_below_minimum';
}

function findDestinationErrors(values) {
  if (values.destinationId !== NEW_DESTINATION) return {};
  const accountNumber = normalizeIdentifier(values.accountNumber);
  const validity =
    values.destType === 'bank'
      ? {
          accountNumber: isAccountNumber(accountNumber),
          repeatedAccountNumber: normalizeIdentifier(values.repeatedAccountNumber) === accountNumber,
          ifsc: isIfsc(values.ifsc),
          holderName: isHolderName(values.holderName),
        }
      : {
          walletProvider: values.walletProvider !== null,
          walletNumber: normalizeAddress('phone', values.walletNumber) !== null,
        };
  return Object.fromEntries(
    Object.entries(validity).map(([name, isValid]) => [name, !isValid && `withdraw.errors.${name}`]),
  );
}

/** A react-hook-form resolver. A closing withdrawal has no amount field: it takes the whole balance. */
export function resolveWithdrawalForm(values, { wallet, isClosingAccount, t }) {
  const errorKeys = {
    amount: !isClosingAccount && findAmountError(values.amount, wallet),
    ...findDestinationErrors(values),
  };
  const errors = Object.entries(errorKeys)
    .filter(([, key]) => key)
    .map(([name, key]) => [name, { type: 'validate', message: t(key, { replace: wallet }) }]);
  return { values, errors: Object.fromEntries(errors) };
}

function buildDestinationFields(values) {
  const { destType, walletProvider } = values;
  if (destType === 'mobile_wallet') {
    return { destType, walletProvider, walletNumber: normalizeAddress('phone', values.walletNumber) };
  }
  return {
    destType,
    accountNumber: normalizeIdentifier(values.accountNumber),
    ifsc: normalizeIdentifier(values.ifsc),
    holderName: normalizeHolderName(values.holderName),
  };
}

/** Returns the request `body` for valid form values, and the `destination` to show for review. */
export function buildWithdrawalDraft(values, { wallet, options, isClosingAccount }) {
  const { destinationId, shouldSaveDestination } = values;
  const amountInr = isClosingAccount ? wallet.balanceInr : parseAmount(values.amount);
  if (destinationId !== NEW_DESTINATION) {
    const destination = options.savedDestinations.find(({ id }) => id === destinationId);
    return { body: { amountInr, destinationId }, destination };
  }
  const fields = buildDestinationFields(values);
  const institutionName = fields.ifsc
    ? findBankName(options.bankNames, fields.ifsc)
    : options.walletProviderNames[fields.walletProvider];
  return {
    body: { amountInr, shouldSaveDestination, ...fields },
    destination: { ...fields, institutionName },
  };
}
