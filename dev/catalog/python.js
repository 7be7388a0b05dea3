import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

const execFileAsync = promisify(execFile);

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/** A prerequisite of the catalog server is missing. The message says what to do. */
export class PrerequisiteError extends Error {}

/** Returns the path of the server's Python interpreter, after checking that its packages are installed. */
export async function findServerPython() {
    try {
        const {stdout} = await execFileAsync('poetry', ['env', 'info', '--executable'], {cwd: SERVER_DIRECTORY});
        const pythonPath = stdout.trim();
        await runPython(pythonPath, ['-c', 'import catalog_server, gunicorn']);
        return pythonPath;
    } catch (error) {
        const cause = error.message.trim().split('\n').at(-1);
        throw new PrerequisiteError(`The server's Python packages cannot be loaded (${cause}).\nWith Poetry 2 installed, run: poetry -C server install`);
    }
}

/** Runs Python in server/. Resolves with its standard output, or rejects with its standard error as the message. */
export async function runPython(pythonPath, args, environment = {}) {
    try {
        const {stdout} = await execFileAsync(pythonPath, args, {cwd: SERVER_DIRECTORY, env: {...process.env, ...environment}});
        return stdout.trim();
    } catch (error) {
        throw new Error(error.stderr?.trim() || error.message, {cause: error});
    }
}
