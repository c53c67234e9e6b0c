import { isKycVerified } from '@swagat/rules';

import { AppText, Badge, BadgeRow, Card, DetailRow } from '../../components';
import { COLORS } from '../../constants/theme';
import { formatDateTime } from '../../formatting';
import { useProductNames } from '../../queries/products';
import { CustomerRows, NomineeRows, QualificationRows } from '../onboarding/ApplicationRows';
import { getAccountTypeLabel } from './applicationText';

const UNVERIFIED_KYC_RESULTS = {
  pending_kyc: 'Not run yet',
  pending_verification: 'Awaiting result',
  kyc_failed: 'Rejected',
};

/** Every field of a draft or an account. `children` follow the customer and the products. */
export function ApplicationCards({ application, timeZone, children }) {
  return (
    <>
      <Card title="Customer">
        <CustomerRows customer={application.customer} />
      </Card>
      <ProductsCard application={application} />
      {children}
      <Card title="Nominee" caption={!application.nominee && 'Not given'}>
        {application.nominee && <NomineeRows nominee={application.nominee} />}
      </Card>
      <Card title="Qualification">
        <QualificationRows application={application} />
      </Card>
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

function KycCard({ account: { status, kycRef, kycVerifiedAt }, timeZone }) {
  const isVerified = isKycVerified(status);
  const hasResult = isVerified || status === 'kyc_failed';

  return (
    <Card title="KYC">
      <DetailRow label="Result" value={isVerified ? 'Verified' : UNVERIFIED_KYC_RESULTS[status]} />
      {isVerified && <DetailRow label="Checked" value={formatDateTime(kycVerifiedAt, timeZone)} />}
      {hasResult && kycRef ? <DetailRow label="Reference" value={kycRef} /> : null}
    </Card>
  );
}
