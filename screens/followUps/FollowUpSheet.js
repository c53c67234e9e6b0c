import { validateFollowUp } from '@swagat/rules';
import { useState } from 'react';

import { useValidatedForm } from '../../components';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { useSaveFollowUpMutation } from '../../queries/followUps';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { FormSheet } from '../common/FormSheet';
import { SaveButtons } from '../common/SaveButtons';
import { RefusalNotice } from '../sync/RefusalNotice';
import { FollowUpFields } from './FollowUpFields';
import { getDefaultDueTime } from './quickDueTimes';

/**
 * Adds a follow-up to `target`, or reschedules `followUp`. Mount it while it is shown.
 * @param {object} [props.target] A lead, a draft or an account.
 */
export function FollowUpSheet({ target, followUp: currentFollowUp, onClose }) {
  const { timeZone } = useBankCalendar();
  const [followUp] = useState(currentFollowUp);
  const [isPicking, setIsPicking] = useState(false);
  const mutation = useSaveFollowUpMutation({ followUp, target });
  const refusedCommand = useRefusedCommand(followUp?.id);

  const [defaultValues] = useState(() => {
    const saved = refusedCommand?.payload.values ?? followUp;
    return {
      dueAt: saved?.dueAt ?? getDefaultDueTime(new Date(), timeZone),
      note: saved?.note ?? '',
    };
  });
  const form = useValidatedForm({ defaultValues, validate: validateFollowUp });

  return (
    <FormSheet
      form={form}
      title={followUp ? 'Reschedule follow-up' : 'Add follow-up'}
      subtitle={followUp ? followUp.customerName : (target.customer ?? target).fullName}
      onClose={onClose}
      footer={
        !isPicking && (
          <SaveButtons title="Save follow-up" form={form} mutation={mutation} onSaved={onClose} />
        )
      }
    >
      <RefusalNotice
        command={mutation.refusedCommand ?? refusedCommand}
        isInSheet
        onResolved={onClose}
      />
      <FollowUpFields form={form} isPicking={isPicking} onPickingChange={setIsPicking} />
    </FormSheet>
  );
}
