import * as v from 'valibot';
import {markHostSeen, renameHost, savedHostsSchema, saveHost, setDefaultHost} from '../savedHosts';

const SIM_PC = {address: '192.168.1.20', port: 49801, name: 'SIM-PC', installationId: 'first', simVersion: 12, aircraftKey: 'B738'};
const HANGAR_MAC = {...SIM_PC, address: '192.168.1.34', name: 'HANGAR-MAC', installationId: 'second'};

function saveAll(simulators, initialHosts = []) {
    return simulators.reduce((hosts, simulator) => saveHost(hosts, simulator, () => `id-${hosts.length}`).hosts, initialHosts);
}

test('names a typed address after its plugin once it answers', () => {
    const hosts = saveAll([{address: SIM_PC.address, port: SIM_PC.port}, SIM_PC]);

    expect(hosts).toMatchObject([{id: 'id-0', name: 'SIM-PC', installationId: 'first'}]);
});

test('follows an installation to its new address', () => {
    expect(saveAll([SIM_PC, {...SIM_PC, address: '192.168.1.77'}])).toMatchObject([{id: 'id-0', address: '192.168.1.77'}]);
});

test("keeps the pilot's name for a host", () => {
    const hosts = saveAll([SIM_PC], renameHost(saveAll([SIM_PC]), 'id-0', 'Basement'));

    expect(hosts[0].name).toBe('Basement');
});

test('treats a reinstalled plugin as the same host', () => {
    expect(saveAll([SIM_PC, {...SIM_PC, installationId: 'reinstalled'}])).toMatchObject([{id: 'id-0', installationId: 'reinstalled'}]);
});

test('keeps a host whose address another computer has taken', () => {
    const hosts = saveAll([SIM_PC, {...HANGAR_MAC, address: SIM_PC.address}]);

    expect(hosts.map(({name}) => name)).toEqual(['SIM-PC', 'HANGAR-MAC']);
});

test('merges a typed address that turns out to be a saved host', () => {
    const endpoint = {address: '10.0.0.5', port: 49801};

    expect(saveAll([SIM_PC, endpoint, {...SIM_PC, ...endpoint}])).toMatchObject([{id: 'id-0', ...endpoint}]);
});

test('makes the first host that answers the default', () => {
    const hosts = markHostSeen(markHostSeen(saveAll([SIM_PC, HANGAR_MAC]), 'id-1', 0), 'id-0', 0);

    expect(hosts.map(({isDefault}) => isDefault)).toEqual([false, true]);
});

test('has one default at a time', () => {
    const hosts = setDefaultHost(setDefaultHost(saveAll([SIM_PC, HANGAR_MAC]), 'id-0'), 'id-1');

    expect(hosts.map(({isDefault}) => isDefault)).toEqual([false, true]);
});

test('loads the intact hosts beside a damaged one', () => {
    const [first, second] = saveAll([SIM_PC, HANGAR_MAC]);

    expect(v.parse(savedHostsSchema, {hosts: [{...first, address: 42}, null, second]})).toEqual({hosts: [second]});
});
