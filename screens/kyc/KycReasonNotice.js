import { Notice } from '../../components';

/**
 * Why the last KYC attempt did not verify: a rejection, or an attempt that expired unanswered.
 * @param [props.failureAction] The `Notice` action for a rejection.
 */
export function KycReasonNotice({ account: { status, kycReason }, failureAction }) {
  if (status === 'kyc_failed') {
    return <Notice tone="danger" title="KYC failed" message={kycReason} action={failureAction} />;
  }
  if (status !== 'pending_kyc' || !kycReason) return null;
  return <Notice tone="warning" title="Run KYC again" message={kycReason} />;
}
