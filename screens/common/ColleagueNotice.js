import { Notice } from '../../components';

/** Says whose lead, draft or account a supervisor is viewing. */
export function ColleagueNotice({ record: { agentName } }) {
  return <Notice icon="eye" message={`This is ${agentName}'s customer. You can only view it.`} />;
}
