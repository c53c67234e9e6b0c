import { createEmptyLeadValues, validateLead } from '@swagat/rules';
import { useState } from 'react';

import {
  ActionBar,
  Card,
  FormChipGroup,
  FormEmailField,
  FormMobileField,
  FormNameField,
  FormTextField,
  Screen,
  ScreenBody,
  ScreenHeader,
  useValidatedForm,
} from '../../components';
import { createOptions, LEAD_SOURCE_LABELS, PRIORITY_LABELS } from '../../constants/labels';
import { ROUTES } from '../../navigation/routes';
import { useLeadQuery, useSaveLeadMutation } from '../../queries/leads';
import { useRefusedCommand } from '../../queries/unsentChanges';
import { RecordPlaceholder } from '../common/RecordPlaceholder';
import { SaveButtons } from '../common/SaveButtons';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { RefusalNotice } from '../sync/RefusalNotice';
import { DuplicateMobileNotice } from './DuplicateMobileNotice';
import { ProductInterestField } from './ProductInterestField';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);
const SOURCE_OPTIONS = createOptions(LEAD_SOURCE_LABELS);

function createFormValues(lead) {
  if (!lead) return createEmptyLeadValues();
  const { fullName, mobile, email, source, priority, productInterest, notes } = lead;
  return { fullName, mobile, email: email ?? '', source, priority, productInterest, notes };
}

export function LeadFormScreen({ navigation, route }) {
  const leadId = route.params?.leadId;
  const query = useLeadQuery(leadId);
  // The form keeps the lead as it opened, even if another phone then changes or deletes it.
  const [lead, setLead] = useState(query.data);
  if (!lead && query.data) setLead(query.data);

  if (leadId && !lead) {
    return <RecordPlaceholder title="Edit lead" subject="this lead" query={query} />;
  }
  return <LeadForm lead={lead} navigation={navigation} />;
}

function LeadForm({ lead, navigation }) {
  const form = useValidatedForm({ defaultValues: createFormValues(lead), validate: validateLead });
  const mutation = useSaveLeadMutation(lead);
  const refusedCommand = useRefusedCommand(lead?.id);
  const { guard, allowLeaving } = useDiscardGuard(form);

  function leaveForm() {
    allowLeaving();
    if (lead) navigation.goBack();
    else navigation.replace(ROUTES.leadDetail, { leadId: mutation.leadId });
  }

  return (
    <Screen>
      <ScreenHeader
        title={lead ? 'Edit lead' : 'New lead'}
        subtitle={lead ? lead.fullName : 'Name and mobile are enough to start'}
        onClose={navigation.goBack}
      />
      <ScreenBody>
        <RefusalNotice command={mutation.refusedCommand ?? refusedCommand} onResolved={leaveForm} />
        <Card>
          <FormNameField form={form} name="fullName" label="Full name" autoFocus={!lead} />
          <FormMobileField form={form} name="mobile" />
          <DuplicateMobileNotice
            form={form}
            name="mobile"
            excludedIds={[mutation.leadId, lead?.convertedAccountId]}
          />
          <FormEmailField form={form} name="email" labelHint="(optional)" />
        </Card>
        <Card>
          <FormChipGroup form={form} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
          <FormChipGroup form={form} name="source" label="Source" options={SOURCE_OPTIONS} />
          <ProductInterestField form={form} savedProductIds={lead?.productInterest} />
        </Card>
        <Card>
          <FormTextField
            form={form}
            name="notes"
            label="Notes"
            labelHint="(optional)"
            placeholder="What they need, and when to call"
            multiline
          />
        </Card>
      </ScreenBody>
      <ActionBar>
        <SaveButtons title="Save lead" form={form} mutation={mutation} onSaved={leaveForm} />
      </ActionBar>
      {guard}
    </Screen>
  );
}
