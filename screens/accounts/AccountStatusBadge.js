import { Badge } from '../../components';
import { ACCOUNT_STATUS_LABELS } from '../../constants/labels';

// A longer label would leave too little room for the customer's name beside it.
const MAX_LINE_LENGTH = 12;

export function AccountStatusBadge({ status }) {
  const { label, tone } = ACCOUNT_STATUS_LABELS[status];
  const text = label.length > MAX_LINE_LENGTH ? label.replace(' ', '\n') : label;
  return <Badge label={text} tone={tone} numberOfLines={2} />;
}
