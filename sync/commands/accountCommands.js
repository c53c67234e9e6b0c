import { getIdNumberLast4, isAwaitingKyc } from '@swagat/rules';

import { createInput } from './shared';

function moveAwaitingAccount({ accounts }, id, status, customerChanges) {
  const account = accounts.get(id);
  if (!account || !isAwaitingKyc(account.status)) return;
  const customer = { ...account.customer, ...customerChanges };
  if (customer.idNumber) customer.idNumberLast4 = getIdNumberLast4(customer.idNumber);
  accounts.set(id, { ...account, customer, status, kycReason: null });
}

export const updateIdentity = {
  resource: 'accounts',
  isFullState: true,
  precedes: (other, { recordId }) => other.type === 'runKyc' && other.recordId === recordId,
  /** @param customer The `values` of `validateCustomer`. */
  create: (account, customer) =>
    createInput('updateIdentity', account, { values: { customer } }, customer.fullName),
  async send({ recordId, baseVersion, payload, idempotencyKey }, { api }) {
    const body = { version: baseVersion, ...payload.values };
    return { accounts: [await api.updateAccount(recordId, body, idempotencyKey)] };
  },
  apply: (records, { recordId, payload }) =>
    moveAwaitingAccount(records, recordId, 'pending_kyc', payload.values.customer),
  fetchRecord: (api, id) => api.getAccount(id),
  pickValues({ customer }) {
    const { fullName, dob, mobile, email, address, idType, idNumber } = customer;
    return { customer: { fullName, dob, mobile, email, address, idType, idNumber } };
  },
};

export const runKyc = {
  resource: 'accounts',
  // A second Verify replaces a request that is still waiting behind a refused change.
  isMergeable: true,
  returnsCurrentVersion: true,
  /**
   * @param {string} [options.idNumber] Replaces the stored ID number.
   * @param {string} [options.photoName] The name of a photo in the photo store.
   */
  create: (account, { idNumber, photoName }) =>
    createInput('runKyc', account, { idNumber, photoName }),
  async send({ recordId, baseVersion, payload, idempotencyKey }, { api, photoStore }) {
    const { idNumber, photoName } = payload;
    const photoBase64 = photoName ? await photoStore.readPhoto(photoName) : undefined;
    const body = { version: baseVersion, idNumber, photoBase64 };
    const { account } = await api.runKyc(recordId, body, idempotencyKey);
    return { accounts: [account] };
  },
  apply(records, { recordId, payload: { idNumber } }) {
    moveAwaitingAccount(records, recordId, 'pending_verification', idNumber ? { idNumber } : {});
  },
};

/** Never queued, because a physical kit changes hands. Only its result enters the queue. */
export const issueKit = {
  resource: 'accounts',
  returnsCurrentVersion: true,
  create: (account) => createInput('issueKit', account, {}),
};
