import {
  combineResults,
  getNextLeadStatuses,
  parseChoice,
  parseNotes,
  parseOptional,
} from '@swagat/rules';
import { useWatch } from 'react-hook-form';

import { Field, FormChipGroup, FormTextField, useValidatedForm } from '../../components';
import { createOptions, LEAD_STATUS_LABELS } from '../../constants/labels';
import { useChangeLeadStatusMutation } from '../../queries/leads';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { FormSheet } from '../common/FormSheet';
import { SaveButtons } from '../common/SaveButtons';
import { SuggestionChips } from '../common/SuggestionChips';

const LOSS_REASONS = ['Not interested', 'Chose another bank', 'Not reachable', 'Not eligible'];
const REOPENING_REASONS = ['They called back', 'Interested again', 'Marked lost by mistake'];

/** Returns the common reasons for a change that needs a reason, and otherwise null. */
function getCommonReasons(from, to) {
  if (from === 'lost') return REOPENING_REASONS;
  return to === 'lost' ? LOSS_REASONS : null;
}

function validateStatusChange(from, { to, note }) {
  return combineResults({
    to: parseChoice(to, getNextLeadStatuses(from)),
    note: getCommonReasons(from, to) ? parseNotes(note) : parseOptional(parseNotes, note, ''),
  });
}

function getTexts(status, isConverting) {
  if (status !== 'lost') {
    const subtitle = `Now: ${LEAD_STATUS_LABELS[status].label}`;
    return { title: 'Change status', subtitle, saveTitle: 'Save status' };
  }
  const subtitle = 'It moves from Lost to Contacted.';
  return isConverting
    ? { title: 'Reopen this lead first?', subtitle, saveTitle: 'Reopen and convert' }
    : { title: 'Reopen this lead', subtitle, saveTitle: 'Reopen lead' };
}

/**
 * Changes the status of an open lead, or reopens a lost one. Mount it while it is shown.
 * @param {boolean} [props.isConverting] The agent asked to convert a lost lead.
 */
export function ChangeStatusSheet({ lead, isConverting = false, onChanged, onClose }) {
  const mutation = useChangeLeadStatusMutation(lead);
  const refusedChange = useRefusedCommand(lead.id)?.payload;
  const nextStatuses = getNextLeadStatuses(lead.status);
  const hasChoice = nextStatuses.length > 1;

  const form = useValidatedForm({
    defaultValues: {
      to: hasChoice ? (refusedChange?.to ?? null) : nextStatuses[0],
      note: refusedChange?.note ?? '',
    },
    validate: (values) => validateStatusChange(lead.status, values),
  });
  const reasons = getCommonReasons(lead.status, useWatch({ control: form.control, name: 'to' }));
  const { title, subtitle, saveTitle } = getTexts(lead.status, isConverting);

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <SaveButtons
          title={saveTitle}
          variant={isConverting ? 'accent' : 'primary'}
          form={form}
          mutation={mutation}
          onSaved={onChanged}
        />
      }
    >
      {hasChoice && (
        <FormChipGroup
          form={form}
          name="to"
          label="New status"
          options={createOptions(LEAD_STATUS_LABELS, nextStatuses)}
          onChange={() => form.clearErrors('note')}
        />
      )}
      {reasons && (
        <Field label="Common reasons">
          <SuggestionChips form={form} name="note" label="Common reasons" suggestions={reasons} />
        </Field>
      )}
      <FormTextField
        form={form}
        name="note"
        label={reasons ? 'Reason' : 'Note'}
        labelHint={reasons ? undefined : '(optional)'}
        placeholder={reasons ? 'Choose one above, or write your own' : 'What did they say?'}
        multiline
      />
    </FormSheet>
  );
}
