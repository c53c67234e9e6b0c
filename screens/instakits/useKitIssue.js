import { combineResults, getKitIssueError, parseKitNumber } from '@swagat/rules';
import { useState } from 'react';

import { useValidatedForm } from '../../components';
import { useFindKit, useIssueKitMutation } from '../../queries/instakits';
import { showErrorToast } from '../common/showErrorToast';

/** The server's refusals that are shown below the kit number, each with its field error code. */
const FIELD_ERROR_CODES = {
  not_found: 'kit_not_found',
  kit_already_issued: 'kit_already_issued',
  kit_void: 'kit_void',
  kyc_not_verified: 'kyc_not_verified',
  account_already_has_kit: 'account_already_has_kit',
};

function validateKitForm({ kitNumber }) {
  return combineResults({ kitNumber: parseKitNumber(kitNumber) });
}

/**
 * The steps from a kit number to an issued kit: `lookUpKit` sets `kitToConfirm` or a field error,
 * and `confirmIssue` issues that kit. `issuedKit` is set by whichever shows the success first: the
 * response, a live update of the account, or another lookup after a lost response.
 */
export function useKitIssue(account, refreshAccount) {
  const findKit = useFindKit();
  const issueKit = useIssueKitMutation(account);
  const form = useValidatedForm({ defaultValues: { kitNumber: '' }, validate: validateKitForm });
  const [kitToConfirm, setKitToConfirm] = useState(null);
  const [attemptedKits, setAttemptedKits] = useState([]);
  const [linkedKit, setLinkedKit] = useState(null);

  function checkKit(kit) {
    const isAccountStale = kit?.accountId === account.id && account.status !== 'active';
    if (isAccountStale) {
      setLinkedKit(kit);
      refreshAccount();
      return;
    }
    const errorCode = kit ? getKitIssueError(kit.status, account.status) : 'kit_not_found';
    if (errorCode) form.showFieldErrors({ kitNumber: errorCode });
    else setKitToConfirm(kit);
  }

  /** Rejects with a failure that another attempt may overcome. */
  async function confirmIssue() {
    setAttemptedKits([...attemptedKits, kitToConfirm]);
    try {
      await issueKit(kitToConfirm);
    } catch (error) {
      if (!FIELD_ERROR_CODES[error.code]) throw error;
      setKitToConfirm(null);
      form.showFieldErrors({ kitNumber: FIELD_ERROR_CODES[error.code] });
    }
  }

  return {
    form,
    kitToConfirm,
    issuedKit: linkedKit ?? attemptedKits.find(({ id }) => id === account.instakitId),
    lookUpKit: form.handleSubmit(({ kitNumber }) =>
      findKit(kitNumber).then(checkKit, showErrorToast),
    ),
    confirmIssue,
    cancelIssue: () => setKitToConfirm(null),
  };
}
