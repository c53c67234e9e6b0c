import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

const SUPERUSER = 'postgres';
const OWNER_ROLE = 'swagat';

function readCommandOutput(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the user postgres. */
function getClusterUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(readCommandOutput('id', flag, 'postgres')));
  return { uid, gid };
}

/**
 * Starts a PostgreSQL cluster that is removed after the file's tests. It listens only on a socket in
 * its own directory, so it needs no port.
 */
export async function setUpPostgresCluster() {
  const binaryDirectory = readCommandOutput('pg_config', '--bindir');
  const user = getClusterUser();
  const directory = mkdtempSync(join(tmpdir(), 'swagat-pg-'));
  chownSync(directory, user.uid, user.gid);
  const env = {
    LC_ALL: 'C',
    PGDATA: join(directory, 'data'),
    PGHOST: directory,
    PGUSER: SUPERUSER,
  };

  /** Runs a PostgreSQL program in the cluster's directory. */
  function runProgram(name, ...programArguments) {
    const options = { ...user, cwd: directory, env };
    return promisify(execFile)(join(binaryDirectory, name), programArguments, options);
  }
  const serverOptions = `-c listen_addresses='' -k '${directory}'`;
  const start = () => runProgram('pg_ctl', 'start', '--log=server.log', '-o', serverOptions);
  /** @param mode 'fast' is a clean shutdown; 'immediate' is a crash. */
  const stop = (mode) => runProgram('pg_ctl', 'stop', `--mode=${mode}`);

  await runProgram('initdb', '--no-sync', '--auth=trust', '--encoding=UTF8', '-U', SUPERUSER);
  await start();
  after(() => stop('immediate').finally(() => rmSync(directory, { recursive: true })));
  await runProgram('createuser', OWNER_ROLE);

  /** Returns the URL of a new database, whose owner is not a superuser. */
  async function createDatabase(name, encoding = 'UTF8') {
    const options = [`--owner=${OWNER_ROLE}`, `--encoding=${encoding}`, '--template=template0'];
    await runProgram('createdb', ...options, name);
    return `postgres://${OWNER_ROLE}@localhost:5432/${name}?host=${encodeURIComponent(directory)}`;
  }

  return { runProgram, start, stop, createDatabase };
}
