import { StyleSheet } from 'react-native';

import { AppText, Badge, BadgeRow, Card, DetailRow, SectionHeader } from '../../components';
import { LEAD_STATUS_LABELS } from '../../constants/labels';
import { formatMobile } from '../../formatting';
import { useProductNames } from '../../queries/products';
import { SyncBadge } from '../common/SyncBadge';

const INLINE_PRODUCT_MAX_COUNT = 2;
// The header may truncate a longer name.
const HEADER_NAME_MAX_LENGTH = 24;

export function ClientDetailsCard({ lead }) {
  const { label, tone } = LEAD_STATUS_LABELS[lead.status];

  return (
    <Card>
      <BadgeRow>
        <SectionHeader title="Client details" style={styles.title} />
        <SyncBadge record={lead} />
        <Badge label={label} tone={tone} />
      </BadgeRow>
      {lead.fullName.length > HEADER_NAME_MAX_LENGTH && (
        <DetailRow label="Name" value={lead.fullName} />
      )}
      <DetailRow label="Mobile" value={formatMobile(lead.mobile)} />
      <DetailRow label="E-mail" value={lead.email} />
      <ProductInterest productIds={lead.productInterest} />
    </Card>
  );
}

function ProductInterest({ productIds }) {
  const getProductName = useProductNames();

  if (productIds.length <= INLINE_PRODUCT_MAX_COUNT) {
    const names = productIds.map(getProductName).join(', ');
    return <DetailRow label="Interested in" value={names} placeholder="No products yet" />;
  }
  return (
    <>
      <AppText variant="caption">Interested in</AppText>
      <BadgeRow>
        {productIds.map((productId) => (
          <Badge key={productId} label={getProductName(productId)} />
        ))}
      </BadgeRow>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 108 },
});
