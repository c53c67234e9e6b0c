import { getIdNumberLast4 } from '@swagat/rules';

/** @param row A row of drafts or accounts. */
export function decryptIdNumber(keyring, row) {
  return keyring.decrypt(row.id_number_encrypted, row.id).toString();
}

/**
 * Returns the columns of drafts or accounts that store `idNumber`.
 * @param row The current row, or `{ id }` for a new one. An unchanged number keeps its ciphertext,
 *   so that the audit log does not list it as changed.
 */
export function convertToIdNumberColumns(keyring, row, idNumber) {
  const isUnchanged = row.id_number_encrypted && decryptIdNumber(keyring, row) === idNumber;
  return {
    id_number_encrypted: isUnchanged ? row.id_number_encrypted : keyring.encrypt(idNumber, row.id),
    id_number_last4: getIdNumberLast4(idNumber),
  };
}

/** Replaces a record's `idNumberEncrypted` with `customer.idNumber`, unless it is null. */
export function revealIdNumber(keyring, { idNumberEncrypted, ...record }) {
  if (!idNumberEncrypted) return record;
  const idNumber = keyring.decrypt(idNumberEncrypted, record.id).toString();
  return { ...record, customer: { ...record.customer, idNumber } };
}
