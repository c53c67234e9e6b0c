import { combineResults, isAwaitingKyc, parseIdNumber } from '@swagat/rules';
import { useState } from 'react';

import {
  ActionBar,
  AppText,
  Button,
  Card,
  FormIdNumberField,
  playErrorHaptic,
  playSuccessHaptic,
  Screen,
  ScreenBody,
  ScreenHeader,
  showToast,
  useValidatedForm,
} from '../../components';
import { ROUTES } from '../../navigation/routes';
import { useIdPhoto, useRunKycMutation } from '../../queries/kyc';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { formatAccountSubtitle } from '../accounts/applicationText';
import { OwnAccountLoader } from '../accounts/OwnAccountLoader';
import { CameraDeniedNotice } from '../camera/CameraDeniedNotice';
import { useCameraLauncher } from '../camera/useCameraLauncher';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { showErrorToast } from '../common/showErrorToast';
import { RefusalNotice } from '../sync/RefusalNotice';
import { IdCamera } from './IdCamera';
import { IdDetailsCard } from './IdDetailsCard';
import { IdPhotoCard } from './IdPhotoCard';
import { KycProgress } from './KycProgress';
import { KycReasonNotice } from './KycReasonNotice';

const TITLE = 'KYC';

export function KycScreen({ navigation, route }) {
  return (
    <OwnAccountLoader accountId={route.params.accountId} title={TITLE}>
      {(account) => <AccountKyc account={account} navigation={navigation} />}
    </OwnAccountLoader>
  );
}

function AccountKyc({ account, navigation }) {
  const runKyc = useRunKycMutation();
  const camera = useCameraLauncher();
  const { photo, isLoading: isPhotoLoading, savePhoto } = useIdPhoto(account.id);
  const refusedCommand = useRefusedCommand(account.id);
  const [isVerifying, setIsVerifying] = useState(false);
  const [hasNewPhoto, setHasNewPhoto] = useState(false);
  const form = useValidatedForm({
    values: { idNumber: account.customer.idNumber ?? '' },
    validate: ({ idNumber }) =>
      combineResults(camera.isDenied ? { idNumber: parseIdNumber(idNumber) } : {}),
  });

  async function storePhoto(base64) {
    await savePhoto(base64);
    setHasNewPhoto(true);
    camera.close();
  }

  function announceResult(status) {
    if (status === 'kyc_failed') playErrorHaptic();
    if (status !== 'kyc_verified') return;
    playSuccessHaptic();
    showToast({ type: 'success', message: 'KYC verified' });
    // The agent may have left while the request was in flight.
    if (navigation.isFocused()) navigation.replace(ROUTES.issueKit, { accountId: account.id });
  }

  async function verifyIdentity({ idNumber }) {
    setIsVerifying(true);
    try {
      announceResult(await runKyc(account, { idNumber, photoName: photo?.name }));
      setHasNewPhoto(false);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsVerifying(false);
    }
  }

  if (camera.isOpen) return <IdCamera onCapture={storePhoto} onClose={camera.close} />;

  const header = (
    <ScreenHeader
      title={TITLE}
      subtitle={formatAccountSubtitle(account)}
      onBack={navigation.goBack}
    />
  );
  if (isVerifying || !isAwaitingKyc(account.status)) {
    return (
      <Screen>
        {header}
        <KycProgress account={account} isVerifying={isVerifying} />
      </Screen>
    );
  }

  const editDetails = () => navigation.navigate(ROUTES.editIdentity, { accountId: account.id });
  const editAction = { title: 'Edit details and retry', onPress: editDetails };
  // The same details and photo would only be rejected again.
  const canVerify = account.status === 'pending_kyc' || hasNewPhoto || camera.isDenied;

  return (
    <Screen>
      {header}
      <ScreenBody>
        {refusedCommand ? <RefusalNotice command={refusedCommand} /> : <ConnectionBanner />}
        <KycReasonNotice account={account} failureAction={canVerify ? editAction : undefined} />
        <IdDetailsCard customer={account.customer} onEdit={editDetails} />
        {camera.isDenied && (
          <Card>
            <FormIdNumberField
              form={form}
              name="idNumber"
              idType={account.customer.idType}
              helperText="Check it against the ID, and correct it if needed."
            />
            <CameraDeniedNotice alternative="You can verify with the ID number alone." />
          </Card>
        )}
        <IdPhotoCard
          photo={photo}
          isLoading={isPhotoLoading}
          isNew={hasNewPhoto}
          onOpenCamera={camera.canOpen ? camera.open : undefined}
        />
      </ScreenBody>
      <ActionBar>
        {canVerify ? (
          <>
            <AppText variant="caption" align="center">
              By tapping Verify, you confirm that the customer consents to this identity check.
            </AppText>
            <Button
              title="Verify"
              icon="shield"
              isLoading={isPhotoLoading}
              onPress={form.handleSubmit(verifyIdentity)}
            />
          </>
        ) : (
          <>
            <AppText variant="caption" align="center">
              Correct the details, or take a new photo.
            </AppText>
            <Button {...editAction} />
          </>
        )}
      </ActionBar>
    </Screen>
  );
}
