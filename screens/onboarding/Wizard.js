import { STEPS, validateApplication } from '@swagat/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionBar,
  Button,
  MotionView,
  playSuccessHaptic,
  Screen,
  ScreenBody,
} from '../../components';
import { SPACING } from '../../constants/theme';
import { ROUTES } from '../../navigation/routes';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { RefusalNotice } from '../sync/RefusalNotice';
import { DiscardDraftButton } from './DiscardDraftButton';
import { createAccountRoute } from './exitAction';
import { StorageFailureNotice } from './SaveStatus';
import { AccountTypeStep } from './steps/AccountTypeStep';
import { LeadDetailsStep } from './steps/LeadDetailsStep';
import { ProductsStep } from './steps/ProductsStep';
import { QualificationStep } from './steps/QualificationStep';
import { ReviewStep } from './steps/ReviewStep';
import { SubmitButtons } from './SubmitButtons';
import { useSubmission } from './useSubmission';
import { useWizardExit } from './useWizardExit';
import { useWizardForm } from './useWizardForm';
import { WizardHeader } from './WizardHeader';

// A step follows the form by its own subscriptions, so it need not render with the wizard.
const INPUT_STEP_COMPONENTS = {
  [STEPS.accountType]: memo(AccountTypeStep),
  [STEPS.leadDetails]: memo(LeadDetailsStep),
  [STEPS.products]: memo(ProductsStep),
  [STEPS.qualification]: memo(QualificationStep),
};

export function Wizard({ draft }) {
  const wizard = useWizardForm(draft);
  const { form, step, autosave } = wizard;
  const submission = useSubmission(draft, wizard, openAccount);
  const savedRefusal = useRefusedCommand(draft.id);
  const refusedCommand = submission.refusedCommand ?? savedRefusal;

  // Leaving Review while Submit is under way would hide its outcome.
  const isLocked = submission.isPending;
  const onStepBack = step > STEPS.accountType ? wizard.goBack : null;
  const exit = useWizardExit({ draftId: draft.id, autosave, onStepBack, isLocked });
  // After a failed Submit, the two save buttons take the bar's full width.
  const hasBackButton = Boolean(onStepBack) && !submission.hasFailed;

  const InputStep = INPUT_STEP_COMPONENTS[step];
  const review = InputStep ? null : validateApplication(form.getValues(), wizard.context);

  function openAccount() {
    playSuccessHaptic();
    exit.finish(createAccountRoute(draft.id, { isJustSubmitted: true }));
  }

  function reopenDraft({ recordId }) {
    exit.finish({ name: ROUTES.wizard, params: { draftId: recordId } });
  }

  return (
    <Screen>
      <WizardHeader
        step={step}
        customerName={wizard.customerName}
        autosave={autosave}
        onClose={exit.close}
      />
      {/* A new key scrolls to the top: for each step, and for a refusal on Review. */}
      <ScreenBody key={review ? `review-${refusedCommand?.id}` : step}>
        <StorageFailureNotice autosave={autosave} />
        <RefusalNotice command={refusedCommand} onResolved={reopenDraft} />
        <MotionView animation={wizard.animation} style={styles.step}>
          {review ? (
            <ReviewStep
              {...review}
              chosenProductIds={form.getValues('products')}
              isOffline={submission.isOffline}
              isLocked={isLocked}
              onEdit={wizard.editStep}
            />
          ) : (
            <InputStep form={form} draft={draft} />
          )}
        </MotionView>
        <DiscardDraftButton
          draft={draft}
          form={form}
          autosave={autosave}
          disabled={isLocked}
          onDiscarded={() => exit.finish()}
        />
      </ScreenBody>
      <ActionBar
        secondary={
          hasBackButton && (
            <Button title="Back" variant="outline" disabled={isLocked} onPress={onStepBack} />
          )
        }
      >
        {review ? (
          <SubmitButtons
            form={form}
            submission={submission}
            errors={review.errors}
            isAfterNext={wizard.animation === 'forward'}
            onInvalid={wizard.openErrors}
            onSubmitted={openAccount}
          />
        ) : (
          <Button
            title={wizard.isEditingFromReview ? 'Return to Review' : 'Next'}
            trailingIcon={wizard.isEditingFromReview ? undefined : 'arrow-right'}
            onPress={wizard.goForward}
          />
        )}
      </ActionBar>
      {exit.unsavedSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.md },
});
