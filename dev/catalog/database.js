import path from 'node:path';
import {PrerequisiteError, runPython, SERVER_DIRECTORY} from './python';

// No host and no user: the local PostgreSQL's Unix socket, and the role named after the operating system user.
const DEFAULT_DATABASE_URL = 'postgresql:///lineselect_dev';
const MANAGE_DATABASE_SCRIPT = path.join(__dirname, 'manage_database.py');
const SETUP_HELP = [
    'Start PostgreSQL, and give your user a role that can create databases: sudo -u postgres createuser --createdb "$USER"',
    'To use another server, set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/DATABASE',
].join('\n');

/** Returns DATABASE_URL or the local default, with its database replaced by `databaseName` if that is given. */
export function getDatabaseUrl(databaseName) {
    const url = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
    // The URL class rejects libpq addresses that have a user but no host.
    return databaseName ? url.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${databaseName}`) : url;
}

function runDatabaseAction(pythonPath, action, databaseUrl) {
    return runPython(pythonPath, [MANAGE_DATABASE_SCRIPT, action], {DATABASE_URL: databaseUrl, PYTHONPATH: SERVER_DIRECTORY});
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function createDatabase(pythonPath, databaseUrl) {
    try {
        await runDatabaseAction(pythonPath, 'create', databaseUrl);
    } catch (error) {
        throw new PrerequisiteError(`${error.message}\n${SETUP_HELP}`);
    }
}

/** Drops the database of `databaseUrl`, closing its connections. */
export async function dropDatabase(pythonPath, databaseUrl) {
    await runDatabaseAction(pythonPath, 'drop', databaseUrl);
}
