import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import readline from 'node:readline';
import {DEFAULT_DISCOVERY_PORT, DEFAULT_PLUGIN_PORT} from 'core/protocol/constants';
import {createNamespacePair, getNamespaceObstacle} from '../support/networkNamespaces';
import {getScratchpad} from '../support/observedLink';
import {startRealPlugin} from '../support/realPlugin';
import {waitUntil} from '../support/waitUntil';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const obstacle = getNamespaceObstacle();

async function startClient({enterCommand: [program, ...programArguments]}) {
    const nodeArguments = ['-r', './scripts/registerBabel.js', 'test/support/namespaceClient.js'];
    const child = spawn(program, [...programArguments, process.execPath, ...nodeArguments], {cwd: ROOT_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit']});
    const exitPromise = once(child, 'exit');
    const client = {
        state: null,
        callLink: (methodName, argument) => child.stdin.write(`${JSON.stringify([methodName, argument])}\n`),
        async close() {
            child.stdin.end();
            await exitPromise;
        },
    };
    readline.createInterface({input: child.stdout}).on('line', (line) => (client.state = JSON.parse(line)));
    return client;
}

(obstacle ? describe.skip : describe)(`real broadcast between network namespaces${obstacle ? ` (skipped, ${obstacle})` : ''}`, () => {
    let resources;
    let pc;
    let phone;

    function trackResource(resource) {
        resources.unshift(resource);
        return resource;
    }

    /** Joins the namespaces with a veth pair on `subnet`.0/24, where the PC is .10 and the phone .50. */
    function addNetwork(name, subnet) {
        pc.runIp(`link add ${name} type veth peer name ${name} netns ${phone.pid}`, `address add ${subnet}.10/24 brd + dev ${name}`, `link set ${name} up`);
        phone.runIp(`address add ${subnet}.50/24 brd + dev ${name}`, `link set ${name} up`);
    }

    async function discoverPlugin() {
        const plugin = trackResource(
            await startRealPlugin({namespaceCommand: pc.enterCommand, port: DEFAULT_PLUGIN_PORT, discoveryPort: DEFAULT_DISCOVERY_PORT}),
        );
        const client = trackResource(await startClient(phone));
        const host = await waitUntil(() => client.state?.discovery.hosts[0], {timeoutMs: 60000});
        return {plugin, client, host};
    }

    beforeEach(async () => {
        resources = [];
        [pc, phone] = (await createNamespacePair()).map(trackResource);
    });

    afterEach(async () => {
        for (const resource of resources) {
            await resource.close();
        }
    });

    test('a PC with two interfaces is one row, and connects although its first address is unreachable', async () => {
        addNetwork('vpn0', '10.8.0');
        addNetwork('wifi0', '192.168.7');
        // The phone still hears the broadcasts of this network, but its packets go to a hardware address that nobody has.
        phone.runIp('neighbour replace 10.8.0.10 lladdr 02:00:00:00:00:01 dev vpn0');
        const {plugin, client, host} = await discoverPlugin();

        client.callLink('connect', {...host, address: '10.8.0.10'});
        await waitUntil(() => client.state.status === 'connected');
        client.callLink('pressKey', {position: 'pilot', keyId: 'K', isHoldable: false});
        await waitUntil(() => getScratchpad(client.state.frames.pilot) === 'K' && plugin.commands.length > 0);

        expect(client.state.discovery.hosts).toMatchObject([{name: 'SIM-PC', aircraftKey: 'B738', simVersion: 12, port: DEFAULT_PLUGIN_PORT}]);
        expect(client.state.endpoint.address).toBe('192.168.7.10');
        expect(plugin.commands).toEqual([{name: 'sim/FMS/key_K', phase: 'once'}]);
    });

    test('a PC whose other interface leads nowhere is found, and found again after its address changes', async () => {
        pc.runIp('link add virtual0 type veth peer name virtual1', 'address add 10.8.0.10/24 brd + dev virtual0', 'link set virtual0 up');
        addNetwork('wifi0', '192.168.7');
        const {client, host} = await discoverPlugin();
        client.callLink('connect', host);
        await waitUntil(() => client.state.status === 'connected');
        expect(client.state.endpoint.address).toBe('192.168.7.10');

        pc.runIp('address flush dev wifi0', 'address add 192.168.7.11/24 brd + dev wifi0');
        await waitUntil(() => client.state.endpoint.address === '192.168.7.11' && client.state.status === 'connected');

        expect(client.state.discovery.hosts).toMatchObject([{installationId: host.installationId}]);
    });
});
