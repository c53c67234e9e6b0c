import { getKitIssueError } from '@swagat/rules';
import { Keyboard } from 'react-native';

import {
  ActionBar,
  Button,
  Card,
  FormTextField,
  Notice,
  playSelectionHaptic,
  Screen,
  ScreenBody,
  ScreenHeader,
  useAsyncAction,
} from '../../components';
import { ACCOUNT_STATUS_LABELS } from '../../constants/labels';
import { getErrorMessage } from '../../constants/messages';
import { joinDetails } from '../../formatting';
import { ROUTES } from '../../navigation/routes';
import { useAvailableKitsQuery } from '../../queries/instakits';
import { useIsOnline } from '../../queries/useServerQuery';
import { OwnAccountLoader } from '../accounts/OwnAccountLoader';
import { CameraDeniedNotice } from '../camera/CameraDeniedNotice';
import { useCameraLauncher } from '../camera/useCameraLauncher';
import { ConfirmKitSheet } from './ConfirmKitSheet';
import { KitIssuedView } from './KitIssuedView';
import { KitList, useSelectedKit } from './KitList';
import { KitScanner } from './KitScanner';
import { useKitIssue } from './useKitIssue';

const TITLE = 'Issue Instakit';

export function IssueKitScreen({ navigation, route }) {
  return (
    <OwnAccountLoader accountId={route.params.accountId} title={TITLE}>
      {(account, refresh) => (
        <KitIssueForm account={account} refreshAccount={refresh} navigation={navigation} />
      )}
    </OwnAccountLoader>
  );
}

function KitIssueForm({ account, refreshAccount, navigation }) {
  const camera = useCameraLauncher();
  const kitsQuery = useAvailableKitsQuery();
  const { form, kitToConfirm, issuedKit, lookUpKit, confirmIssue, cancelIssue } = useKitIssue(
    account,
    refreshAccount,
  );
  const lookup = useAsyncAction(() => {
    Keyboard.dismiss();
    return lookUpKit();
  });

  function handleScan(text) {
    playSelectionHaptic();
    form.setValue('kitNumber', text);
    camera.close();
    lookup.runAction();
  }

  /** Returns to Account detail, or takes its place when it was not open. */
  function showAccount() {
    navigation.popTo(ROUTES.accountDetail, { accountId: account.id });
  }

  if (issuedKit) return <KitIssuedView account={account} kit={issuedKit} onDone={showAccount} />;
  if (camera.isOpen) return <KitScanner onScan={handleScan} onClose={camera.close} />;

  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        subtitle={joinDetails(
          account.customer.fullName,
          ACCOUNT_STATUS_LABELS[account.status].label,
        )}
        onBack={navigation.goBack}
      />
      <ScreenBody onRefresh={refreshAccount}>
        <PreconditionNotice account={account} onShowAccount={showAccount} />
        <Card>
          {camera.isDenied && <CameraDeniedNotice alternative="Enter or choose the kit instead." />}
          {camera.canOpen && (
            <Button
              variant="outline"
              icon="maximize"
              title="Scan the barcode"
              onPress={camera.open}
            />
          )}
          <FormTextField
            form={form}
            name="kitNumber"
            label={camera.canOpen ? 'Or enter the kit number' : 'Enter the kit number'}
            icon="hash"
            placeholder="As printed on the kit"
            autoCapitalize="characters"
            onSubmitEditing={lookup.runAction}
          />
        </Card>
        <KitList form={form} query={kitsQuery} />
      </ScreenBody>
      <ActionBar>
        <IssueButton
          form={form}
          kits={kitsQuery.data?.items}
          isLoading={lookup.isPending}
          onPress={lookup.runAction}
        />
      </ActionBar>
      {kitToConfirm && (
        <ConfirmKitSheet
          account={account}
          kit={kitToConfirm}
          onConfirm={confirmIssue}
          onClose={cancelIssue}
        />
      )}
    </Screen>
  );
}

/** Says what prevents issuing any kit. */
function PreconditionNotice({ account, onShowAccount }) {
  const isOnline = useIsOnline();
  const code = getKitIssueError('available', account.status);

  if (code) {
    const action = { title: 'View account', onPress: onShowAccount };
    return <Notice tone="warning" message={getErrorMessage({ code })} action={action} />;
  }
  if (isOnline) return null;
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message="Issuing a kit needs a connection. What you enter here is kept."
    />
  );
}

function IssueButton({ form, kits, ...buttonProps }) {
  const kit = useSelectedKit(form, kits);
  const title = kit ? `Issue kit ${kit.kitNumber}` : 'Issue kit';
  return <Button variant="accent" title={title} {...buttonProps} />;
}
