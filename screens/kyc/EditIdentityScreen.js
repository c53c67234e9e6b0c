import { combineResults, isAwaitingKyc, pickDraftValues, validateCustomer } from '@swagat/rules';
import { useState } from 'react';

import {
  ActionBar,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  useValidatedForm,
} from '../../components';
import { getErrorMessage } from '../../constants/messages';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { ROUTES } from '../../navigation/routes';
import { useUpdateIdentityMutation } from '../../queries/accounts';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { formatAccountSubtitle } from '../accounts/applicationText';
import { OwnAccountLoader } from '../accounts/OwnAccountLoader';
import { SaveButtons } from '../common/SaveButtons';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { CustomerFields } from '../onboarding/CustomerFields';
import { RefusalNotice } from '../sync/RefusalNotice';
import { KycReasonNotice } from './KycReasonNotice';

const TITLE = 'Edit details';

function pickDetails(account) {
  return pickDraftValues(account).customer;
}

function hasSameDetails(left, right) {
  return JSON.stringify(pickDetails(left)) === JSON.stringify(pickDetails(right));
}

export function EditIdentityScreen({ navigation, route }) {
  return (
    <OwnAccountLoader accountId={route.params.accountId} title={TITLE}>
      {(account) => <IdentityForm account={account} navigation={navigation} />}
    </OwnAccountLoader>
  );
}

function IdentityForm({ account, navigation }) {
  const { today } = useBankCalendar();
  const [openedAccount] = useState(account);
  // A KYC result raises the version without changing the details, and is no conflict.
  const baseAccount = hasSameDetails(account, openedAccount) ? account : openedAccount;
  const mutation = useUpdateIdentityMutation(baseAccount);
  const savedRefusal = useRefusedCommand(account.id);
  const form = useValidatedForm({
    defaultValues: { customer: pickDetails(openedAccount) },
    validate: ({ customer }) => combineResults({ customer: validateCustomer(customer, { today }) }),
  });
  const { guard, allowLeaving } = useDiscardGuard(form);
  const isEditable = isAwaitingKyc(account.status);

  /** Returns to the KYC screen, or takes its place when it was not open. */
  function continueToKyc() {
    allowLeaving();
    navigation.popTo(ROUTES.kyc, { accountId: account.id });
  }

  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        subtitle={formatAccountSubtitle(openedAccount)}
        onClose={navigation.goBack}
      />
      <ScreenBody>
        <RefusalNotice
          command={mutation.refusedCommand ?? savedRefusal}
          onResolved={continueToKyc}
        />
        {isEditable ? (
          <KycReasonNotice account={account} />
        ) : (
          <Notice tone="warning" message={getErrorMessage({ code: 'account_not_editable' })} />
        )}
        <CustomerFields form={form} excludedIds={[account.id, account.leadId]} />
      </ScreenBody>
      {isEditable && (
        <ActionBar>
          <SaveButtons
            title="Save details"
            form={form}
            mutation={mutation}
            onSaved={continueToKyc}
          />
        </ActionBar>
      )}
      {guard}
    </Screen>
  );
}
