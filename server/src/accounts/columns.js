// Conversions between validated values and the columns of the accounts table.
import { normalizeSearchText } from '@swagat/rules';
import { convertToIdNumberColumns, decryptIdNumber } from '../encryption/id-numbers.js';

/** @param row The current row, or `{ id }` for a new one. */
export function convertToCustomerColumns(keyring, row, customer) {
  return {
    full_name: customer.fullName,
    search_name: normalizeSearchText(customer.fullName),
    dob: customer.dob,
    mobile: customer.mobile,
    email: customer.email,
    address: customer.address,
    id_type: customer.idType,
    ...convertToIdNumberColumns(keyring, row, customer.idNumber),
  };
}

export function convertToCustomer(keyring, row) {
  return {
    fullName: row.full_name,
    dob: row.dob,
    mobile: row.mobile,
    email: row.email,
    address: row.address,
    idType: row.id_type,
    idNumber: decryptIdNumber(keyring, row),
  };
}

/** @param values The `values` of `validateApplication`. */
export function convertToAccountColumns(keyring, id, values) {
  return {
    id,
    account_type: values.accountType,
    ...convertToCustomerColumns(keyring, { id }, values.customer),
    products: values.products,
    preferred_product: values.preferredProduct,
    nominee: values.nominee,
    occupation: values.occupation,
    income_band: values.incomeBand,
    initial_deposit: values.initialDeposit,
    business_name: values.businessName,
    business_type: values.businessType,
    notes: values.notes,
  };
}
