/** Tells a request that is still on the phone from one that the service has not answered. */
export function describePendingVerification({ syncState }) {
  return syncState
    ? 'The KYC request is safe on this phone and will be sent as soon as the connection allows. The result will show here.'
    : 'The verification service has not answered yet. There is nothing to do: the result will show here and in Pending.';
}
