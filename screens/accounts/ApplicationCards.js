import { isKycVerified } from '@swagat/rules';

import { AppText, Badge, BadgeRow, Card, DetailRow } from '../../components';
import { INCOME_BAND_LABELS } from '../../constants/labels';
import { COLORS } from '../../constants/theme';
import { formatCalendarDate, formatDateTime, formatMobile, formatMoney } from '../../formatting';
import { useProductNames } from '../../queries/products';
import { formatIdNumber, getAccountTypeLabel, getIdTypeLabel } from './applicationText';

const UNVERIFIED_KYC_RESULTS = {
  pending_kyc: 'Not run yet',
  pending_verification: 'Awaiting result',
  kyc_failed: 'Rejected',
};

/** Every field of a draft or an account. `children` follow the customer and the products. */
export function ApplicationCards({ application, timeZone, children }) {
  return (
    <>
      <CustomerCard customer={application.customer} />
      <ProductsCard application={application} />
      {children}
      <NomineeCard nominee={application.nominee} />
      <QualificationCard application={application} />
      {application.status !== 'draft' && <KycCard account={application} timeZone={timeZone} />}
      {application.notes ? (
        <Card title="Notes">
          <AppText color={COLORS.textSecondary}>{application.notes}</AppText>
        </Card>
      ) : null}
      <Card title="Account">
        <DetailRow label="Type" value={getAccountTypeLabel(application)} placeholder="Not chosen" />
        <DetailRow label="Branch" value={application.branchName} />
        <DetailRow label="Agent" value={application.agentName} />
      </Card>
    </>
  );
}

function CustomerCard({ customer }) {
  return (
    <Card title="Customer">
      <DetailRow label="Name" value={customer.fullName} />
      <DetailRow label="Mobile" value={formatMobile(customer.mobile)} />
      <DetailRow label="E-mail" value={customer.email} />
      <DetailRow label="Date of birth" value={formatCalendarDate(customer.dob)} />
      <DetailRow label={getIdTypeLabel(customer)} value={formatIdNumber(customer)} />
      <DetailRow label="Address" value={customer.address} isStacked={Boolean(customer.address)} />
    </Card>
  );
}

function ProductsCard({ application: { products, preferredProduct } }) {
  const getProductName = useProductNames();
  if (products.length === 0) return <Card title="Products" caption="None chosen yet" />;

  return (
    <Card title="Products">
      <BadgeRow>
        {products.includes(preferredProduct) && (
          <Badge
            tone="warning"
            icon="star"
            label={`${getProductName(preferredProduct)} · Preferred`}
          />
        )}
        {products
          .filter((productId) => productId !== preferredProduct)
          .map((productId) => (
            <Badge key={productId} label={getProductName(productId)} />
          ))}
      </BadgeRow>
    </Card>
  );
}

function NomineeCard({ nominee }) {
  if (!nominee) return <Card title="Nominee" caption="Not given" />;

  return (
    <Card title="Nominee">
      <DetailRow label="Name" value={nominee.name} />
      <DetailRow label="Relation" value={nominee.relation} />
      <DetailRow label="Date of birth" value={formatCalendarDate(nominee.dob)} />
      {nominee.guardianName ? <DetailRow label="Guardian" value={nominee.guardianName} /> : null}
    </Card>
  );
}

function QualificationCard({ application }) {
  return (
    <Card title="Qualification">
      <DetailRow label="Occupation" value={application.occupation} />
      <DetailRow label="Monthly income" value={INCOME_BAND_LABELS[application.incomeBand]?.label} />
      <DetailRow label="Initial deposit" value={formatMoney(application.initialDeposit)} />
      {application.accountType === 'current' && (
        <>
          <DetailRow label="Business name" value={application.businessName} />
          <DetailRow label="Business type" value={application.businessType} />
        </>
      )}
    </Card>
  );
}

function KycCard({ account: { status, kycRef, kycVerifiedAt }, timeZone }) {
  const isVerified = isKycVerified(status);
  const hasResult = isVerified || status === 'kyc_failed';

  return (
    <Card title="KYC">
      <DetailRow label="Result" value={isVerified ? 'Verified' : UNVERIFIED_KYC_RESULTS[status]} />
      {isVerified && (
        <DetailRow label="Verified on" value={formatDateTime(kycVerifiedAt, timeZone)} />
      )}
      {hasResult && kycRef ? <DetailRow label="Reference" value={kycRef} /> : null}
    </Card>
  );
}
