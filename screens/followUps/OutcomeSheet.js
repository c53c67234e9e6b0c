import { validateFollowUpCompletion } from '@swagat/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Checkbox, FormTextField, playSuccessHaptic, useValidatedForm } from '../../components';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { joinDetails } from '../../formatting';
import { useCompleteFollowUpMutation } from '../../queries/followUps';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { FormSheet } from '../common/FormSheet';
import { SaveButtons } from '../common/SaveButtons';
import { SuggestionChips } from '../common/SuggestionChips';
import { RefusalNotice } from '../sync/RefusalNotice';
import { FollowUpFields } from './FollowUpFields';
import { getDefaultDueTime } from './quickDueTimes';

const COMMON_OUTCOMES = ['Spoke to them', 'No answer', 'Visited'];

function validateOutcomeForm({ outcome, hasNext, next }) {
  return validateFollowUpCompletion({ outcome, next: hasNext ? next : null });
}

/** Marks `followUp` done, and can add the next one. Mount it while it is shown. */
export function OutcomeSheet({ followUp: currentFollowUp, onClose }) {
  const { timeZone } = useBankCalendar();
  const [followUp] = useState(currentFollowUp);
  const [isPicking, setIsPicking] = useState(false);
  const mutation = useCompleteFollowUpMutation(followUp);
  const refusedCommand = useRefusedCommand(followUp.id);

  const [defaultValues] = useState(() => {
    const { outcome = '', next } = refusedCommand?.payload ?? {};
    return {
      outcome,
      hasNext: Boolean(next),
      next: {
        dueAt: next?.dueAt ?? getDefaultDueTime(new Date(), timeZone),
        note: next?.note ?? '',
      },
    };
  });
  const form = useValidatedForm({ defaultValues, validate: validateOutcomeForm });
  const hasNext = useWatch({ control: form.control, name: 'hasNext' });

  function changeHasNext(isChecked) {
    form.setValue('hasNext', isChecked, { shouldDirty: true });
    setIsPicking(false);
  }

  function handleSaved() {
    playSuccessHaptic();
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="How did it go?"
      subtitle={joinDetails(followUp.customerName, followUp.note)}
      onClose={onClose}
      footer={
        !isPicking && (
          <SaveButtons title="Mark done" form={form} mutation={mutation} onSaved={handleSaved} />
        )
      }
    >
      <RefusalNotice
        command={mutation.refusedCommand ?? refusedCommand}
        isInSheet
        onResolved={onClose}
      />
      <SuggestionChips
        form={form}
        name="outcome"
        label="Common results"
        suggestions={COMMON_OUTCOMES}
      />
      <FormTextField
        form={form}
        name="outcome"
        label="Outcome"
        placeholder="What happened?"
        multiline
      />
      <Checkbox label="Add another follow-up" isChecked={hasNext} onChange={changeHasNext} />
      {hasNext && (
        <FollowUpFields
          form={form}
          prefix="next."
          isPicking={isPicking}
          onPickingChange={setIsPicking}
        />
      )}
    </FormSheet>
  );
}
