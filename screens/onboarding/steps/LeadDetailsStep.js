import { CustomerFields } from '../CustomerFields';

export function LeadDetailsStep({ form, draft }) {
  return <CustomerFields form={form} excludedIds={[draft.id, draft.leadId]} />;
}
