// Staff and kits with believable identifiers, in place of the factories' random ones.
const FIRST_BRANCH_NUMBER = 14;
const FIRST_KIT_NUMBER = 201;

// The tests of a worker share a database, in which each identifier must be unique.
const useCountsByKey = new Map();

function takeIndex(key) {
  const index = useCountsByKey.get(key) ?? 0;
  useCountsByKey.set(key, index + 1);
  return index;
}

function createEmail(name) {
  const localPart =
    name
      .toLowerCase()
      .match(/[a-z]+/g)
      ?.join('.') ?? 'agent';
  return `${localPart}${takeIndex(localPart) || ''}@example.com`;
}

export function createStaffFactories(factories) {
  function createBranch() {
    const branchNumber = FIRST_BRANCH_NUMBER + takeIndex('branch code');
    return factories.createBranch({ code: `BLR${String(branchNumber).padStart(3, '0')}` });
  }

  async function createAgent({ name = 'Priya Sharma', ...overrides } = {}) {
    const branchId = overrides.branchId ?? (await createBranch()).id;
    return factories.createAgent({ name, email: createEmail(name), branchId, ...overrides });
  }

  function createKit(agent, overrides) {
    const serialNumber = String(FIRST_KIT_NUMBER + takeIndex('kit number')).padStart(4, '0');
    return factories.createKit(agent, { kitNumber: `IK-2041-${serialNumber}`, ...overrides });
  }

  return { createAgent, createKit };
}
