import { createEmptyNominee, isMinor } from '@swagat/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AppText,
  Card,
  FieldRow,
  FormDateField,
  FormNameField,
  FormSelect,
} from '../../../components';
import { useBankCalendar } from '../../../context/BankCalendarContext';
import { formatAge } from '../../../formatting';
import { createTextOptions, RELATIONS } from './choices';

const RELATION_OPTIONS = createTextOptions(RELATIONS);

function GuardianField({ form, today }) {
  const isNomineeMinor = useWatch({
    control: form.control,
    name: 'nominee.dob',
    compute: (dobText) => isMinor(dobText, today),
  });
  if (!isNomineeMinor) return null;

  return (
    <FormNameField
      form={form}
      name="nominee.guardianName"
      label="Guardian's name"
      labelHint="(optional)"
      icon="shield"
      helperText="The adult who acts for a nominee under 18."
    />
  );
}

function NomineeFields({ form, autoFocus }) {
  const { today } = useBankCalendar();

  return (
    <>
      <FormNameField form={form} name="nominee.name" label="Nominee's name" autoFocus={autoFocus} />
      <FieldRow>
        <FormSelect
          form={form}
          name="nominee.relation"
          label="Relation"
          icon="heart"
          options={RELATION_OPTIONS}
        />
        <FormDateField
          form={form}
          name="nominee.dob"
          label="Date of birth"
          helperText={(text) => formatAge(text, today)}
        />
      </FieldRow>
      <GuardianField form={form} today={today} />
    </>
  );
}

export function NomineeCard({ form }) {
  const [hasNominee, setHasNominee] = useState(() => Boolean(form.getValues('nominee')));
  const [isJustAdded, setIsJustAdded] = useState(false);
  const [removedNominee, setRemovedNominee] = useState(null);

  function addNominee() {
    form.setValue('nominee', removedNominee ?? createEmptyNominee());
    setIsJustAdded(!removedNominee);
    setHasNominee(true);
  }

  function removeNominee() {
    const nominee = { ...form.getValues('nominee') };
    setRemovedNominee(Object.values(nominee).some(Boolean) ? nominee : null);
    setHasNominee(false);
    form.setValue('nominee', null);
    form.clearErrors('nominee');
  }

  function getAction() {
    if (hasNominee)
      return { title: 'Remove', 'aria-label': 'Remove nominee', onPress: removeNominee };
    if (removedNominee) return { title: 'Undo', icon: 'rotate-ccw', onPress: addNominee };
    return { title: 'Add nominee', icon: 'plus', onPress: addNominee };
  }

  return (
    <Card title="Nominee" hint="(optional)" action={getAction()}>
      {hasNominee ? (
        <NomineeFields form={form} autoFocus={isJustAdded} />
      ) : (
        <AppText variant="caption">
          {removedNominee
            ? 'The nominee was removed.'
            : "Who receives the balance after the customer's lifetime."}
        </AppText>
      )}
    </Card>
  );
}
