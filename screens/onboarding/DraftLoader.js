import { useNavigation } from '@react-navigation/native';
import { createDraftValuesFromLead, createEmptyDraftValues, STEPS } from '@swagat/rules';
import { useEffect, useLayoutEffect } from 'react';

import { useApplicationQuery } from '../../queries/applications';
import { useLeadQuery } from '../../queries/leads';
import { useProductsQuery } from '../../queries/products';
import { useNewId } from '../../queries/useQueuedMutation';
import { FORBIDDEN_ERROR, RecordPlaceholder } from '../common/RecordPlaceholder';
import { createAccountRoute, createExitAction } from './exitAction';

/** @param lead The lead to convert, or undefined. */
function createNewDraft(id, lead) {
  return {
    ...(lead ? createDraftValuesFromLead(lead) : createEmptyDraftValues()),
    id,
    leadId: lead?.id ?? null,
    version: 0,
    currentStep: STEPS.accountType,
    isNew: true,
  };
}

/** Returns the props of `RecordPlaceholder`, or null if the agent can edit the record. */
function getPlaceholderProps(subject, query) {
  if (!query.data) return { subject, query };
  return query.isOwn ? null : { subject, query: { ...query, error: FORBIDDEN_ERROR } };
}

/**
 * Finds or creates the draft that the route's parameters name, and passes it to `onLoaded`. A draft
 * that is stored nowhere yet has `isNew`. If there already is an account, it opens that instead.
 */
export function DraftLoader({ leadId, draftId, onLoaded }) {
  const navigation = useNavigation();
  const newId = useNewId();
  const productsQuery = useProductsQuery();
  const leadQuery = useLeadQuery(leadId);
  const storedDraftId = draftId ?? leadQuery.data?.draftId;
  const applicationQuery = useApplicationQuery(storedDraftId);
  const application = applicationQuery.data;
  const isSubmitted = Boolean(application) && application.status !== 'draft';
  const accountId = isSubmitted ? application.id : leadQuery.data?.convertedAccountId;

  const placeholderProps =
    (leadId && getPlaceholderProps('this lead', leadQuery)) ||
    (storedDraftId && getPlaceholderProps('this draft', applicationQuery)) ||
    ((productsQuery.isLoading || productsQuery.error) && {
      subject: 'the products',
      query: productsQuery,
    });
  const isReady = !placeholderProps && !accountId;

  useEffect(() => {
    if (!accountId) return;
    const route = createAccountRoute(accountId, { isJustSubmitted: Boolean(draftId) });
    navigation.dispatch(createExitAction(navigation.getState(), { goneDraftId: draftId, route }));
  }, [accountId, draftId, navigation]);

  // Before the first paint, so that a draft that is on the phone opens without a skeleton.
  useLayoutEffect(() => {
    if (isReady) onLoaded(application ?? createNewDraft(newId, leadQuery.data));
  }, [application, isReady, leadQuery.data, newId, onLoaded]);

  if (isReady) return null;
  return (
    <RecordPlaceholder title="Open account" {...(accountId ? { query: {} } : placeholderProps)} />
  );
}
