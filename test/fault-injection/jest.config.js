const SHARD_COUNT = 4;

// sync/ and api/ use nothing of React Native, so these tests run once, in Node.
function createProject(displayName, fileName, globals) {
  return {
    displayName,
    globals,
    rootDir: `${__dirname}/../..`,
    roots: [__dirname],
    testMatch: [`**/${fileName}`],
    testEnvironment: 'node',
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'setImmediate'] },
  };
}

// Fake timers are global, so schedules can run in parallel only in separate workers.
const shardProjects = Array.from({ length: SHARD_COUNT }, (_, index) =>
  createProject(`shard ${index + 1}`, 'randomFaults.spec.js', {
    shard: { index, count: SHARD_COUNT },
  }),
);

module.exports = {
  projects: [createProject('kills', 'killAtEachWrite.spec.js'), ...shardProjects],
  maxWorkers: SHARD_COUNT,
  testTimeout: 300_000,
};
