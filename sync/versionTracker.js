import { COMMAND_TYPES } from './commands';
import { RESOURCES } from './records';

/**
 * Remembers the versions that this phone's own writes produced. Each write raises a version by
 * one, so an edit may step over those versions, and over no version made by another phone.
 */
export function createVersionTracker() {
  const ownVersions = new Set();

  return {
    trackResult({ type, result }) {
      if (!result || COMMAND_TYPES[type].returnsCurrentVersion) return;
      for (const record of RESOURCES.flatMap((resource) => result[resource] ?? [])) {
        ownVersions.add(`${record.id}:${record.version}`);
      }
    },

    resolveVersion(recordId, baseVersion) {
      let version = baseVersion;
      while (ownVersions.has(`${recordId}:${version + 1}`)) version += 1;
      return version;
    },
  };
}
