import { useContext } from 'react';

import { ID_TYPE_LABELS } from '../../constants/labels';
import { getIdTypoHint } from '../../constants/messages';
import { formatMobile } from '../../formatting/identifiers';
import {
  applyAmountMask,
  applyDateMask,
  applyMobileMask,
  formatDateInput,
} from '../../formatting/inputMasks';
import { formatAmount } from '../../formatting/numbers';
import { HalfWidthContext } from './FieldRow';
import { FormTextField } from './FormTextField';

// Each variant is a FormTextField with the icon, keyboard and mask of its kind of value.

export function FormNameField(props) {
  return <FormTextField icon="user" autoCapitalize="words" {...props} />;
}

export function FormEmailField(props) {
  return (
    <FormTextField
      label="E-mail"
      icon="mail"
      placeholder="name@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      {...props}
    />
  );
}

export function FormMobileField(props) {
  const isHalfWidth = useContext(HalfWidthContext);

  return (
    <FormTextField
      label="Mobile"
      icon="phone"
      prefix={isHalfWidth ? undefined : '+91'}
      keyboardType="phone-pad"
      mask={applyMobileMask}
      formatValue={formatMobile}
      {...props}
    />
  );
}

export function FormDateField(props) {
  return (
    <FormTextField
      icon="calendar"
      placeholder="DD/MM/YYYY"
      keyboardType="number-pad"
      mask={applyDateMask}
      formatValue={formatDateInput}
      {...props}
    />
  );
}

export function FormMoneyField(props) {
  return (
    <FormTextField
      icon="download"
      prefix="₹"
      keyboardType="decimal-pad"
      mask={applyAmountMask}
      formatValue={formatAmount}
      {...props}
    />
  );
}

/** `idType` selects the keyboard, the label hint and the typo hint. */
export function FormIdNumberField({ idType, ...props }) {
  return (
    <FormTextField
      label="ID number"
      labelHint={ID_TYPE_LABELS[idType]?.description}
      icon="hash"
      keyboardType={idType === 'national_id' ? 'number-pad' : 'default'}
      autoCapitalize="characters"
      warning={(text) => getIdTypoHint(idType, text)}
      {...props}
    />
  );
}
