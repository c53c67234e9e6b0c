import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { ROUTES } from '../../navigation/routes';
import { describePendingVerification } from '../kyc/describePendingVerification';
import { KycReasonNotice } from '../kyc/KycReasonNotice';

/** Explains the account's status, where the status needs explaining. */
export function AccountStatusNotice({ account, isOwn, isJustSubmitted, isSubmitUnsent }) {
  const navigation = useNavigation();

  if (account.status === 'pending_verification') {
    return <Notice tone="violet" icon="clock" message={describePendingVerification(account)} />;
  }
  if (account.status === 'pending_kyc' && isSubmitUnsent) {
    return (
      <Notice
        icon="smartphone"
        title="Saved on this phone"
        message="The bank does not have this application yet. It will be sent when there is a connection, and you can run KYC now."
      />
    );
  }
  if (account.status === 'pending_kyc' && isJustSubmitted && !account.kycReason) {
    return (
      <Notice
        tone="success"
        title="Application submitted"
        message="Next, run KYC with the customer's ID."
      />
    );
  }

  const photoAction = {
    title: 'Retry with a new photo',
    onPress: () => navigation.navigate(ROUTES.kyc, { accountId: account.id }),
  };
  return <KycReasonNotice account={account} failureAction={isOwn ? photoAction : undefined} />;
}
