import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  Card,
  ChipGroup,
  Divider,
  FormChipGroup,
  FormMoneyField,
  FormNameField,
  FormSelect,
  FormTextField,
} from '../../../components';
import { createOptions, INCOME_BAND_LABELS } from '../../../constants/labels';
import { formatMoney } from '../../../formatting';
import { BUSINESS_TYPES, createTextOptions, DEPOSIT_AMOUNTS, OCCUPATIONS } from './choices';

const OCCUPATION_OPTIONS = createTextOptions(OCCUPATIONS);
const INCOME_BAND_OPTIONS = createOptions(INCOME_BAND_LABELS);
const DEPOSIT_OPTIONS = createTextOptions(DEPOSIT_AMOUNTS, formatMoney);
const BUSINESS_TYPE_OPTIONS = createTextOptions(BUSINESS_TYPES);

/** Chips that fill the text field at `name` with one tap. */
function QuickChoices({ form, name, label, options }) {
  const selectedValue = useWatch({
    control: form.control,
    name,
    compute: (text) => (options.some(({ value }) => value === text) ? text : null),
  });

  function fillField(text) {
    form.setValue(name, text, { shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <ChipGroup
      label={label}
      options={options}
      value={selectedValue}
      isScrollable
      onChange={fillField}
    />
  );
}

function BusinessCard({ form }) {
  return (
    <Card title="Business">
      <FormNameField form={form} name="businessName" label="Business name" icon="home" />
      <FormSelect
        form={form}
        name="businessType"
        label="Business type"
        labelHint="(optional)"
        icon="tag"
        options={BUSINESS_TYPE_OPTIONS}
      />
    </Card>
  );
}

export function QualificationStep({ form }) {
  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="occupation"
          label="Occupation"
          icon="briefcase"
          placeholder="Type, or choose below"
        />
        <QuickChoices
          form={form}
          name="occupation"
          label="Common kinds of work"
          options={OCCUPATION_OPTIONS}
        />
        <Divider />
        <FormChipGroup
          form={form}
          name="incomeBand"
          label="Monthly income"
          options={INCOME_BAND_OPTIONS}
        />
        <Divider />
        <FormMoneyField form={form} name="initialDeposit" label="Initial deposit" />
        <QuickChoices
          form={form}
          name="initialDeposit"
          label="Common amounts"
          options={DEPOSIT_OPTIONS}
        />
      </Card>
      {form.getValues('accountType') === 'current' && <BusinessCard form={form} />}
    </>
  );
}
