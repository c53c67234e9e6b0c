// Conversions between the wizard's values and the columns of the drafts table.
import { normalizePhoneText, normalizeSearchText, pickDraftValues } from '@swagat/rules';
import { convertToIdNumberColumns, decryptIdNumber } from '../encryption/id-numbers.js';

/** @param row The current row, or `{ id }` for a new one. */
export function convertToDraftColumns(keyring, row, input) {
  const values = pickDraftValues(input);
  const { idNumber, ...customer } = values.customer;
  return {
    current_step: input.currentStep,
    form_values: { ...values, customer, initialDeposit: String(values.initialDeposit) },
    ...convertToIdNumberColumns(keyring, row, idNumber),
    search_name: normalizeSearchText(customer.fullName),
    mobile: normalizePhoneText(customer.mobile),
  };
}

export function convertToDraftValues(keyring, row) {
  const customer = { ...row.form_values.customer, idNumber: decryptIdNumber(keyring, row) };
  return { ...row.form_values, customer };
}
