import { STEPS } from '@swagat/rules';

import { Card, DetailRow, Divider, Notice } from '../../../components';
import { STEP_TITLES } from '../../../constants/labels';
import { getFieldErrorMessage } from '../../../constants/messages';
import { useProductNames } from '../../../queries/products';
import { getAccountTypeLabel } from '../../accounts/applicationText';
import { CustomerRows, NomineeRows, QualificationRows } from '../ApplicationRows';
import { getStepOfPath } from '../fieldSteps';
import { ExcludedProductsNotice } from './ExcludedProductsNotice';

function ProductInterestRows({ application: { products = [], preferredProduct, nominee, notes } }) {
  const getProductName = useProductNames();

  return (
    <>
      <DetailRow label="Products" value={products.map(getProductName).join(', ')} />
      <DetailRow
        label="Preferred"
        value={preferredProduct && getProductName(preferredProduct)}
        placeholder="None"
      />
      {nominee ? (
        <>
          <Divider />
          <NomineeRows nominee={nominee} nameLabel="Nominee" />
          <Divider />
        </>
      ) : (
        <DetailRow label="Nominee" placeholder="None" />
      )}
      <DetailRow label="Client notes" value={notes} placeholder="None" isStacked={Boolean(notes)} />
    </>
  );
}

function ReviewCard({ step, errors, isLocked, onEdit, children }) {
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
      {children}
    </Card>
  );
}

/**
 * `values` and `errors` come from `validateApplication`, so `values` is the account to create.
 * @param {string[]} props.chosenProductIds Includes the products that `values` leaves out.
 */
export function ReviewStep({ values, chosenProductIds, isOffline, ...cardProps }) {
  return (
    <>
      {isOffline && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message="No connection. Save it on this phone, and it is submitted once you are back online."
        />
      )}
      <ExcludedProductsNotice productIds={chosenProductIds} accountType={values.accountType} />
      <ReviewCard step={STEPS.accountType} {...cardProps}>
        <DetailRow label="Type" value={getAccountTypeLabel(values)} />
      </ReviewCard>
      <ReviewCard step={STEPS.leadDetails} {...cardProps}>
        <CustomerRows customer={values.customer} />
      </ReviewCard>
      <ReviewCard step={STEPS.products} {...cardProps}>
        <ProductInterestRows application={values} />
      </ReviewCard>
      <ReviewCard step={STEPS.qualification} {...cardProps}>
        <QualificationRows application={values} />
      </ReviewCard>
    </>
  );
}
