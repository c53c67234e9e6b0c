// Read-only rows of an application. Its values may be as typed, cleaned, or missing.
import { DetailRow } from '../../components';
import { INCOME_BAND_LABELS } from '../../constants/labels';
import { formatCalendarDate, formatMobile, formatMoney } from '../../formatting';
import { formatIdNumber, getIdTypeLabel } from '../accounts/applicationText';

export function CustomerRows({ customer }) {
  return (
    <>
      <DetailRow label="Name" value={customer.fullName} />
      <DetailRow label="Mobile" value={formatMobile(customer.mobile)} />
      <DetailRow label="E-mail" value={customer.email} />
      <DetailRow label="Date of birth" value={formatCalendarDate(customer.dob)} />
      <DetailRow label={getIdTypeLabel(customer)} value={formatIdNumber(customer)} />
      <DetailRow label="Address" value={customer.address} isStacked={Boolean(customer.address)} />
    </>
  );
}

export function NomineeRows({ nominee, nameLabel = 'Name' }) {
  return (
    <>
      <DetailRow label={nameLabel} value={nominee.name} />
      <DetailRow label="Relation" value={nominee.relation} />
      <DetailRow label="Date of birth" value={formatCalendarDate(nominee.dob)} />
      {nominee.guardianName ? <DetailRow label="Guardian" value={nominee.guardianName} /> : null}
    </>
  );
}

export function QualificationRows({ application }) {
  return (
    <>
      <DetailRow label="Occupation" value={application.occupation} />
      <DetailRow label="Monthly income" value={INCOME_BAND_LABELS[application.incomeBand]?.label} />
      <DetailRow label="Initial deposit" value={formatMoney(application.initialDeposit)} />
      {application.accountType === 'current' && (
        <>
          <DetailRow label="Business name" value={application.businessName} />
          <DetailRow label="Business type" value={application.businessType} />
        </>
      )}
    </>
  );
}
