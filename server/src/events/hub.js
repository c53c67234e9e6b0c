import { listValidSessions } from '../auth/queries.js';
import { ApiError } from '../errors.js';
import { listenForNotifications } from './listener.js';
import { ACCESS_RESOURCES, BRANCH_RESOURCES } from './notifications.js';
import { formatEvent, HEARTBEAT_TEXT, startStream } from './stream.js';

/** A topic is the id of an agent or of a branch. This is the event form of `matchScope`. */
function listCallerTopics({ id, branchId, role }) {
  return role === 'supervisor' ? [id, branchId] : [id];
}

function listChangeTopics({ resource, agentId, branchId }) {
  return BRANCH_RESOURCES.includes(resource) ? [agentId, branchId] : [agentId];
}

/** Differs when the token or the scope differs. */
function getAccessKey({ tokenHash, role, branchId }) {
  return [tokenHash.toString('hex'), role, branchId].join();
}

/**
 * Delivers the changes that any process publishes to this process's event streams.
 * @returns `{ openStream, stop }`
 */
export async function startEventHub(context) {
  const { pool, clock, logger, config } = context;
  const streams = new Set();
  const streamsByTopic = new Map();
  let isStopped = false;

  const listTopicStreams = (topic) => [...(streamsByTopic.get(topic) ?? [])];

  function addStream(stream) {
    streams.add(stream);
    for (const topic of listCallerTopics(stream.caller)) {
      streamsByTopic.set(topic, (streamsByTopic.get(topic) ?? new Set()).add(stream));
    }
  }

  function removeStream(stream) {
    if (!streams.delete(stream)) return;
    for (const topic of listCallerTopics(stream.caller)) {
      streamsByTopic.get(topic).delete(stream);
      if (streamsByTopic.get(topic).size === 0) streamsByTopic.delete(topic);
    }
  }

  /** Closes each of `candidates` whose token is no longer valid or whose scope has changed. */
  async function closeRevokedStreams(candidates) {
    if (candidates.length === 0) return;
    try {
      const tokenHashes = candidates.map(({ caller }) => caller.tokenHash);
      const sessions = await listValidSessions(pool, tokenHashes, clock.now());
      const validKeys = new Set(sessions.map(getAccessKey));
      for (const stream of candidates) {
        if (streams.has(stream) && !validKeys.has(getAccessKey(stream.caller))) stream.close();
      }
    } catch (error) {
      logger.warn({ err: error }, 'session check of event streams failed');
    }
  }

  /** The session check covers expiry, and any revocation whose notification was missed. */
  function broadcastAndCheckSessions(text) {
    for (const stream of streams) stream.write(text);
    closeRevokedStreams([...streams]);
  }

  function broadcastResync() {
    broadcastAndCheckSessions(formatEvent('resync'));
  }

  function sendChangeEvents(changes) {
    const changesByStream = new Map();
    for (const change of changes) {
      const { resource, id, agentId } = change;
      for (const stream of new Set(listChangeTopics(change).flatMap(listTopicStreams))) {
        if (!changesByStream.has(stream)) changesByStream.set(stream, []);
        changesByStream.get(stream).push({ resource, id, agentId });
      }
    }
    for (const [stream, streamChanges] of changesByStream) {
      stream.write(formatEvent('change', { changes: streamChanges }));
    }
  }

  function dispatchChanges(changes) {
    const isAccessChange = ({ resource }) => ACCESS_RESOURCES.includes(resource);
    sendChangeEvents(changes.filter((change) => !isAccessChange(change)));
    closeRevokedStreams(changes.filter(isAccessChange).flatMap(({ id }) => listTopicStreams(id)));
  }

  function handlePayload(payload) {
    try {
      const { resync, changes } = JSON.parse(payload);
      if (resync) broadcastResync();
      else dispatchChanges(changes);
    } catch (error) {
      logger.error({ err: error }, 'change notification not delivered');
    }
  }

  function openStream(caller, response) {
    if (isStopped) throw new ApiError('service_unavailable');
    // A client that disconnected during authentication has already had its close event.
    if (response.closed) return;

    const agentStreams = listTopicStreams(caller.id);
    if (agentStreams.length >= config.maxStreamsPerAgent) agentStreams[0].close();

    const stream = { caller, ...startStream(response, () => removeStream(stream)) };
    addStream(stream);
    stream.write(formatEvent('ready'));
    // A revocation between authentication and addStream found no stream to close.
    closeRevokedStreams([stream]);
  }

  const listener = await listenForNotifications(context, {
    onPayload: handlePayload,
    onReconnect: broadcastResync,
  });
  const heartbeatTimer = setInterval(
    () => broadcastAndCheckSessions(HEARTBEAT_TEXT),
    config.heartbeatIntervalMs,
  );

  /** Closes every stream and refuses new ones. */
  function stop() {
    isStopped = true;
    clearInterval(heartbeatTimer);
    for (const stream of streams) stream.close();
    return listener.stop();
  }

  return { openStream, stop };
}
