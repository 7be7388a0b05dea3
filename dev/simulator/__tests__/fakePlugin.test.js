import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {findFreeUdpPort} from '../../../test/support/freePort';
import {getScratchpad} from '../../../test/support/observedLink';
import {openProtocolClient} from '../../../test/support/protocolClient';
import {waitUntil} from '../../../test/support/waitUntil';
import {runConsoleCommand} from '../consoleCommands';
import {startFakePlugin} from '../startFakePlugin';

describe('console commands', () => {
    let plugin;
    let client;

    beforeEach(async () => {
        plugin = await startFakePlugin({discoveryPort: await findFreeUdpPort()});
        client = await openProtocolClient(plugin.port);
        await client.subscribe();
    });

    afterEach(async () => {
        client.close();
        await plugin.close();
    });

    test('aircraft loads a catalog aircraft in any letter case', async () => {
        expect(runConsoleCommand(plugin, ' aircraft md11 ')).toContain('MD-11');
        expect(await client.waitForMessage('acf')).toMatchObject({acf: 'MD11'});
    });

    test.each([
        ['silent', 'silent off'],
        ['drop 100', 'drop 0'],
    ])('"%s" loses frames until "%s"', async (startCommand, endCommand) => {
        [startCommand, 'press pilot a', endCommand, 'press pilot b'].forEach((line) => runConsoleCommand(plugin, line));
        await waitUntil(() => getScratchpad(client.frames.pilot) === 'AB');
        expect(client.messages.filter(({rows}) => rows?.[13] === 'A')).toEqual([]);
    });

    test('reorder lets later frames overtake earlier ones', async () => {
        ['reorder', 'press pilot a b c'].forEach((line) => runConsoleCommand(plugin, line));
        const getSeqs = () => [...new Set(client.messages.filter(({t}) => t === 'cdu').map(({seq}) => seq))];
        await waitUntil(() => getSeqs().length === 4);
        expect(getSeqs()).not.toEqual([0, 1, 2, 3]);
    });

    test.each([
        ['drop lots', 'Usage: drop PERCENT'],
        ['silent maybe', 'Usage: silent [on|off]'],
        ['press cabin A', 'Usage: press POSITION KEY...'],
        ['constructor', 'Unknown command "constructor". Type "help" for the list.'],
    ])('"%s" gets a clear error', (line, expectedText) => {
        expect(runConsoleCommand(plugin, line)).toBe(expectedText);
    });
});

describe('command line', () => {
    const NODE_ARGUMENTS = ['-r', './scripts/registerBabel.js', 'dev/fakePlugin.js'];
    const SPAWN_OPTIONS = {cwd: path.join(__dirname, '../../..'), encoding: 'utf8'};

    test('logs keys and answers help', async () => {
        const child = spawn(process.execPath, [...NODE_ARGUMENTS, '--port', '0', '--discovery-port', String(await findFreeUdpPort())], SPAWN_OPTIONS);
        const exitPromise = once(child, 'exit');
        let output = '';
        child.stdout.on('data', (data) => (output += data));
        try {
            const [, port] = await waitUntil(() => output.match(/127\.0\.0\.1:(\d+)\./), {timeoutMs: 60000});
            const client = await openProtocolClient(Number(port));
            client.sendMessage({t: 'key', pos: 'pilot', k: 'EXEC', seq: 1});
            client.close();
            child.stdin.write('help\n');
            await waitUntil(() => output.includes('pilot EXEC') && output.includes('show this list'));
        } finally {
            child.kill();
            await exitPromise;
        }
        expect(output).toContain('aircraft KEY');
    });

    test('rejects an invalid port', () => {
        expect(spawnSync(process.execPath, [...NODE_ARGUMENTS, '--port', '70000'], SPAWN_OPTIONS)).toMatchObject({
            status: 1,
            stderr: '--port must be an integer from 1 to 65535, got "70000"\n',
        });
    });
});
