const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 40);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => FIRST_SEED + index);
const SHARD_COUNT = Math.min(4, SCHEDULE_COUNT);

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
    seeds: SEEDS.filter((seed) => seed % SHARD_COUNT === index),
  }),
);

module.exports = {
  projects: [createProject('kills', 'killAtEachWrite.spec.js'), ...shardProjects],
  maxWorkers: SHARD_COUNT,
  testTimeout: 300_000,
};
