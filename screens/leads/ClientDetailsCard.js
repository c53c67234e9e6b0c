import { StyleSheet } from 'react-native';

import { Badge, BadgeRow, Card, DetailRow, SectionHeader } from '../../components';
import { LEAD_STATUS_LABELS } from '../../constants/labels';
import { formatMobile } from '../../formatting';
import { useProductNames } from '../../queries/products';
import { SyncBadge } from '../common/SyncBadge';

export function ClientDetailsCard({ lead }) {
  const getProductName = useProductNames();
  const { label, tone } = LEAD_STATUS_LABELS[lead.status];

  return (
    <Card>
      <BadgeRow>
        <SectionHeader title="Client details" style={styles.title} />
        <SyncBadge record={lead} />
        <Badge label={label} tone={tone} />
      </BadgeRow>
      <DetailRow label="Mobile" value={formatMobile(lead.mobile)} />
      <DetailRow label="E-mail" value={lead.email} />
      <DetailRow
        label="Interested in"
        value={lead.productInterest.map(getProductName).join(', ')}
        placeholder="No products yet"
        isStacked={lead.productInterest.length > 3}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 108 },
});
