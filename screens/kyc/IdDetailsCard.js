import { Card, DetailRow } from '../../components';
import { formatCalendarDate } from '../../formatting';
import { formatIdNumber, getIdTypeLabel } from '../accounts/applicationText';

/** @param [props.onEdit] Omitted while the details cannot be edited. */
export function IdDetailsCard({ customer, onEdit }) {
  const action = onEdit && { title: 'Edit', 'aria-label': 'Edit ID details', onPress: onEdit };

  return (
    <Card title="ID details" action={action}>
      <DetailRow label="Name" value={customer.fullName} />
      <DetailRow label="Date of birth" value={formatCalendarDate(customer.dob)} />
      <DetailRow label={getIdTypeLabel(customer)} value={formatIdNumber(customer)} />
    </Card>
  );
}
