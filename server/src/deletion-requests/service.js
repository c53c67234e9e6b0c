import { executeWrite } from '../records/write.js';
import { insertDeletionRequest, listOwnDeletionRequests } from './queries.js';

/** Returns `{ deletionRequest, isCreated }`. An agent has at most one open request. */
export function requestDeletion(context, request) {
  const { caller } = request;
  return executeWrite(context, request, {
    action: 'deletion_request.create',
    async apply(client, now) {
      const id = await insertDeletionRequest(client, caller.id, now);
      const owner = { agentId: caller.id, branchId: caller.branchId };
      return id ? [{ resource: 'deletionRequests', id, ...owner }] : [];
    },
    async read(database, changes) {
      const [deletionRequest] = await listOwnDeletionRequests(database, caller);
      return { deletionRequest, isCreated: changes.length > 0 };
    },
  });
}
