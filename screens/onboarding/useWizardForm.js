import {
  findFirstInvalidStep,
  hasErrors,
  pickDraftValues,
  STEPS,
  validateStep,
} from '@swagat/rules';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useValidatedForm } from '../../components';
import { STEP_TITLES } from '../../constants/labels';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { useProductsQuery } from '../../queries/products';
import { getStepOfPath } from './fieldSteps';
import { useAutosave } from './useAutosave';

/**
 * The wizard's form, its autosave, and its position:
 * - `step`, and the `animation` that it enters with;
 * - `isEditingFromReview`, true from an Edit link until Review shows again;
 * - `customerName`, as it was when the step opened, so that typing does not render the header.
 */
export function useWizardForm(draft) {
  const { today } = useBankCalendar();
  const { products } = useProductsQuery();
  const context = { today, products };
  const [position, setPosition] = useState({
    // The later steps depend on the account type.
    step: draft.accountType ? draft.currentStep : STEPS.accountType,
    animation: 'fade',
    isEditingFromReview: false,
    customerName: draft.customer.fullName.trim(),
    fieldErrors: null,
  });
  const { step, isEditingFromReview } = position;
  const form = useValidatedForm({
    defaultValues: pickDraftValues(draft),
    validate: (values) => validateStep(step, values, context),
  });
  const autosave = useAutosave(draft, form);

  // The step's fields must be mounted before one of them can be focused.
  useEffect(() => {
    if (position.fieldErrors) form.showFieldErrors(position.fieldErrors);
  }, [form, position]);

  function openStep(nextStep, { isEdit = isEditingFromReview, fieldErrors = null } = {}) {
    Keyboard.dismiss();
    form.clearErrors();
    setPosition({
      step: nextStep,
      animation: nextStep > step ? 'forward' : 'backward',
      isEditingFromReview: isEdit && nextStep !== STEPS.review,
      customerName: form.getValues('customer.fullName').trim(),
      fieldErrors,
    });
    autosave.update({ currentStep: nextStep });
    autosave.trySave();
    AccessibilityInfo.announceForAccessibility(STEP_TITLES[nextStep]);
  }

  /** Opens the first step that `fieldErrors` concern, and shows them there. */
  function openErrors(fieldErrors) {
    const firstStep = Math.min(...Object.keys(fieldErrors).map(getStepOfPath));
    openStep(firstStep, { isEdit: true, fieldErrors });
  }

  const getErrors = (checkedStep) => validateStep(checkedStep, form.getValues(), context).errors;

  function goForward() {
    const errors = getErrors(step);
    if (hasErrors(errors)) {
      form.clearErrors();
      form.showFieldErrors(errors);
    } else if (isEditingFromReview || step === STEPS.qualification) {
      const invalidStep = findFirstInvalidStep(form.getValues(), context);
      if (invalidStep) openErrors(getErrors(invalidStep));
      else openStep(STEPS.review);
    } else {
      openStep(step + 1);
    }
  }

  return {
    ...position,
    form,
    context,
    autosave,
    goForward,
    openErrors,
    goBack: () => openStep(step - 1),
    editStep: (editedStep) => openStep(editedStep, { isEdit: true }),
  };
}
