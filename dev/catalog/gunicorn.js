import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {createInterface} from 'node:readline';
import {PrerequisiteError, SERVER_DIRECTORY} from './python';

/** gunicorn would retry a port that is in use for five seconds, and then fail with a less specific message. */
async function checkPortIsFree(port) {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening').catch((error) => {
        throw new PrerequisiteError(`Cannot listen on port ${port} (${error.code}). Stop the program that uses it.`);
    });
    await once(server.close(), 'close');
}

/**
 * Starts gunicorn on loopback with the production settings, and resolves when it listens.
 * `onRequest` receives each line of the access log, which is off without it.
 */
export async function startGunicorn({pythonPath, databaseUrl, port, onRequest}) {
    await checkPortIsFree(port);
    const args = ['-m', 'gunicorn', `--bind=127.0.0.1:${port}`, '--workers=2', ...(onRequest ? ['--access-logfile=-'] : [])];
    const child = spawn(pythonPath, args, {cwd: SERVER_DIRECTORY, env: {...process.env, DATABASE_URL: databaseUrl}, stdio: ['ignore', 'pipe', 'pipe']});
    const closed = once(child, 'close');
    // SIGINT is gunicorn's quick shutdown. SIGTERM waits up to 30 s for idle client connections.
    const stopChild = () => child.kill('SIGINT');
    process.once('exit', stopChild);

    createInterface({input: child.stdout}).on('line', (line) => onRequest?.(line));
    const url = await new Promise((resolve, reject) => {
        createInterface({input: child.stderr}).on('line', (line) => {
            const match = line.match(/Listening at: (\S+)/);
            if (match) {
                resolve(match[1]);
            } else if (!line.includes('[INFO]')) {
                console.error(line);
            }
        });
        closed.then(([exitCode]) => reject(new Error(`gunicorn exited with code ${exitCode} before it listened`)), reject);
    });

    return {
        url,
        async close() {
            process.off('exit', stopChild);
            stopChild();
            await closed;
        },
    };
}
