import { Badge } from '../../components';
import { ACCOUNT_STATUS_LABELS } from '../../constants/labels';

export function AccountStatusBadge({ status }) {
  const { label, tone } = ACCOUNT_STATUS_LABELS[status];
  return <Badge label={label} tone={tone} />;
}
