// Runs the server's pytest suite on the PostgreSQL server of DATABASE_URL, or on the local one. Arguments go to pytest.
import {spawnSync} from 'node:child_process';
import {getDatabaseUrl} from './database';
import {SERVER_DIRECTORY} from './python';

const {status, error} = spawnSync('poetry', ['run', 'pytest', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: {TEST_DATABASE_URL: getDatabaseUrl('postgres'), ...process.env},
    stdio: 'inherit',
});
if (error) {
    throw error;
}
process.exitCode = status ?? 1;
