import { memo } from 'react';

import { CustomerFields } from '../CustomerFields';

export const LeadDetailsStep = memo(function LeadDetailsStep({ form, draft }) {
  return <CustomerFields form={form} excludedIds={[draft.id, draft.leadId]} />;
});
