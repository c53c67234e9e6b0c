import { STEPS } from '@swagat/rules';

import { Card, DetailRow, Notice } from '../../../components';
import {
  ACCOUNT_TYPE_LABELS,
  ID_TYPE_LABELS,
  INCOME_BAND_LABELS,
  STEP_TITLES,
} from '../../../constants/labels';
import { getFieldErrorMessage } from '../../../constants/messages';
import { formatCalendarDate, formatMobile, formatMoney } from '../../../formatting';
import { useProductNames } from '../../../queries/products';
import { getStepOfPath } from '../fieldSteps';

// Each function returns `DetailRow` props. A value that has an error is undefined.

function listCustomerRows(customer) {
  return [
    { label: 'Name', value: customer.fullName },
    { label: 'Date of birth', value: formatCalendarDate(customer.dob) },
    { label: 'Mobile', value: formatMobile(customer.mobile) },
    { label: 'E-mail', value: customer.email },
    { label: ID_TYPE_LABELS[customer.idType]?.label ?? 'ID number', value: customer.idNumber },
    { label: 'Address', value: customer.address, isStacked: Boolean(customer.address) },
  ];
}

function listNomineeRows(nominee) {
  if (!nominee) return [{ label: 'Nominee', placeholder: 'None' }];
  return [
    { label: 'Nominee', value: nominee.name },
    { label: 'Relation', value: nominee.relation },
    { label: "Nominee's birth date", value: formatCalendarDate(nominee.dob) },
    ...(nominee.guardianName ? [{ label: 'Guardian', value: nominee.guardianName }] : []),
  ];
}

function listProductRows({ products = [], preferredProduct, nominee, notes }, getProductName) {
  return [
    { label: 'Products', value: products.map(getProductName).join(', ') },
    {
      label: 'Preferred',
      value: preferredProduct && getProductName(preferredProduct),
      placeholder: 'None',
    },
    ...listNomineeRows(nominee),
    { label: 'Client notes', value: notes, placeholder: 'None', isStacked: Boolean(notes) },
  ];
}

function listQualificationRows(values) {
  const businessRows = [
    { label: 'Business name', value: values.businessName },
    { label: 'Business type', value: values.businessType },
  ];
  return [
    { label: 'Occupation', value: values.occupation },
    { label: 'Monthly income', value: INCOME_BAND_LABELS[values.incomeBand]?.label },
    { label: 'Initial deposit', value: formatMoney(values.initialDeposit) },
    ...(values.accountType === 'current' ? businessRows : []),
  ];
}

function ReviewCard({ step, rows, errors, isLocked, onEdit }) {
  const title = STEP_TITLES[step];
  const errorMessages = Object.entries(errors)
    .filter(([path]) => getStepOfPath(path) === step)
    .map(([path, code]) => getFieldErrorMessage(path, code));
  const action = {
    title: 'Edit',
    'aria-label': `Edit ${title}`,
    disabled: isLocked,
    onPress: () => onEdit(step),
  };

  return (
    <Card title={title} action={action}>
      {errorMessages.length > 0 && (
        <Notice tone="danger" icon="alert-circle" message={errorMessages.join(' ')} />
      )}
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

/** `values` and `errors` are the result of `validateApplication`: exactly what Submit would send. */
export function ReviewStep({ values, isOffline, ...cardProps }) {
  const getProductName = useProductNames();
  const typeRows = [{ label: 'Type', value: ACCOUNT_TYPE_LABELS[values.accountType].label }];

  return (
    <>
      {isOffline && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message="No connection. Save it on this phone, and it is submitted once you are back online."
        />
      )}
      <ReviewCard step={STEPS.accountType} rows={typeRows} {...cardProps} />
      <ReviewCard
        step={STEPS.leadDetails}
        rows={listCustomerRows(values.customer)}
        {...cardProps}
      />
      <ReviewCard
        step={STEPS.products}
        rows={listProductRows(values, getProductName)}
        {...cardProps}
      />
      <ReviewCard step={STEPS.qualification} rows={listQualificationRows(values)} {...cardProps} />
    </>
  );
}
