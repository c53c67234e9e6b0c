import { createAccountsApi } from './accounts';
import { createAgentApi } from './agent';
import { createDraftsApi } from './drafts';
import { createFollowUpsApi } from './followUps';
import { createHttpClient } from './httpClient';
import { createInstakitsApi } from './instakits';
import { createLeadsApi } from './leads';
import { createOverviewApi } from './overview';

/** Takes the options of `createHttpClient`. A write's last parameter is its idempotency key. */
export function createApi(options) {
  const http = createHttpClient(options);
  return {
    ...createAccountsApi(http),
    ...createAgentApi(http),
    ...createDraftsApi(http),
    ...createFollowUpsApi(http),
    ...createInstakitsApi(http),
    ...createLeadsApi(http),
    ...createOverviewApi(http),
  };
}
