import { isBlank, parseAdultBirthDate } from '@swagat/rules';
import { useWatch } from 'react-hook-form';

import {
  Card,
  FieldRow,
  FormChipGroup,
  FormDateField,
  FormEmailField,
  FormIdNumberField,
  FormMobileField,
  FormNameField,
  FormTextField,
} from '../../components';
import { createOptions, ID_TYPE_LABELS } from '../../constants/labels';
import { useBankCalendar } from '../../context/BankCalendarContext';
import { formatAge } from '../../formatting';
import { DuplicateMobileNotice } from '../leads/DuplicateMobileNotice';

const ID_TYPE_OPTIONS = createOptions(ID_TYPE_LABELS);

/** Moves the focus to the first of `names` that is still empty, which saves the agent a tap. */
function focusFirstEmptyField(form, names) {
  const emptyName = names.find((name) => isBlank(form.getValues(name)));
  form.fieldRegistry.findField(({ name }) => name === emptyName)?.focus();
}

function IdentityCard({ form }) {
  const idType = useWatch({ control: form.control, name: 'customer.idType' });

  return (
    <Card>
      <FormChipGroup
        form={form}
        name="customer.idType"
        label="ID type"
        options={ID_TYPE_OPTIONS}
        onChange={() => focusFirstEmptyField(form, ['customer.idNumber'])}
      />
      <FormIdNumberField form={form} name="customer.idNumber" idType={idType} />
    </Card>
  );
}

/**
 * The contact and ID cards, bound to `customer.*` in `form`.
 * @param {string[]} props.excludedIds The customer's own records, which are not duplicates.
 */
export function CustomerFields({ form, excludedIds }) {
  const { today } = useBankCalendar();

  function advanceFromBirthDate(text) {
    if (parseAdultBirthDate(text, today).error) return;
    focusFirstEmptyField(form, ['customer.mobile', 'customer.address']);
  }

  return (
    <>
      <Card>
        <FormNameField
          form={form}
          name="customer.fullName"
          label="Full name"
          labelHint="as on the ID"
        />
        <FieldRow>
          <FormDateField
            form={form}
            name="customer.dob"
            label="Date of birth"
            helperText={(text) => formatAge(text, today)}
            onChangeText={advanceFromBirthDate}
          />
          <FormMobileField form={form} name="customer.mobile" />
        </FieldRow>
        <DuplicateMobileNotice form={form} name="customer.mobile" excludedIds={excludedIds} />
        <FormEmailField form={form} name="customer.email" labelHint="(optional)" />
        <FormTextField
          form={form}
          name="customer.address"
          label="Address"
          icon="map-pin"
          placeholder="House, street, town and PIN code"
          autoCapitalize="words"
          autoCorrect={false}
          multiline
        />
      </Card>
      <IdentityCard form={form} />
    </>
  );
}
