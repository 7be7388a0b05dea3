import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';

/** Returns null if this user can create linked network namespaces, and otherwise the reason. */
export function getNamespaceObstacle() {
    const script = 'ip link add probe0 type veth peer name probe1 && nsenter --version';
    const {status, error, stderr} = spawnSync('unshare', ['--user', '--map-root-user', '--net', 'sh', '-c', script], {encoding: 'utf8'});
    return status === 0 ? null : `network namespaces are unavailable: ${error?.message ?? stderr.trim()}`;
}

const getEnterCommand = (pid, ...namespaceFlags) => ['nsenter', '--target', String(pid), '--preserve-credentials', '--user', ...namespaceFlags];

/** The namespace is anonymous and lives as long as its process, which ends when its standard input closes. */
async function startNamespace([program, ...programArguments]) {
    const holder = spawn(program, [...programArguments, 'sh', '-c', 'ip link set lo up && echo ready && cat'], {stdio: ['pipe', 'pipe', 'inherit']});
    const exitPromise = once(holder, 'exit');
    await Promise.race([once(holder.stdout, 'data'), exitPromise.then(([code]) => Promise.reject(new Error(`${program} exited with code ${code}`)))]);
    const enterCommand = getEnterCommand(holder.pid, '--net');
    return {
        pid: holder.pid,
        /** The prefix of a command that is to run inside. */
        enterCommand,
        runIp: (...commandLines) => commandLines.forEach((line) => execFileSync(enterCommand[0], [...enterCommand.slice(1), 'ip', ...line.split(' ')])),
        async close() {
            holder.stdin.end();
            await exitPromise;
        },
    };
}

/**
 * Creates two empty network namespaces. They share one user namespace, so that veth pairs can join them without
 * privileges. Neither has a link to this machine's network.
 */
export async function createNamespacePair() {
    const first = await startNamespace(['unshare', '--user', '--map-root-user', '--net']);
    try {
        return [first, await startNamespace([...getEnterCommand(first.pid), 'unshare', '--net'])];
    } catch (error) {
        await first.close();
        throw error;
    }
}
