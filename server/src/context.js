import { createKeyring } from './encryption/keyring.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const DEFAULT_CONFIG = {
  timeZone: 'Asia/Kolkata',
  sessionLifetimeMs: 30 * DAY_MS,
  /** The longest wait for one call to the verifier. */
  kycTimeoutMs: 10_000,
  /** The minimum delay between the timeout of one call to the verifier and the next call. */
  kycRetryDelayMs: 5_000,
  /** The age at which an attempt without a result expires. */
  kycAttemptLifetimeMs: DAY_MS,
  jobPollIntervalMs: 2_000,
  /** Addresses whose X-Forwarded-* headers count. When set, a request must have come over TLS. */
  trustedProxies: undefined,
  /** Of event streams. Their sessions are checked at the same interval. */
  heartbeatIntervalMs: 20_000,
  /** In one process. A further event stream replaces the agent's oldest. */
  maxStreamsPerAgent: 20,
  /** The interval between checks of the LISTEN connection, and between attempts to replace it. */
  listenerProbeIntervalMs: 1_000,
};

const systemClock = { now: () => new Date() };

/**
 * Returns the dependencies that routes, services, jobs and operator commands share.
 * @param options.config `encryptionKeys`, as for `createKeyring`, and overrides of `DEFAULT_CONFIG`.
 * @param options.publishChanges Called with the changes of each write, after its commit.
 *   It must not throw, and the write does not wait for it.
 * @param options.services Further dependencies, such as `kycVerifier`.
 */
export function createContext({
  pool,
  logger,
  config,
  clock = systemClock,
  publishChanges = () => {},
  ...services
}) {
  return {
    pool,
    logger,
    clock,
    publishChanges,
    config: { ...DEFAULT_CONFIG, ...config },
    keyring: createKeyring(config.encryptionKeys),
    ...services,
  };
}
