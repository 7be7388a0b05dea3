import * as v from 'valibot';
import {isSameEndpoint} from 'core/equality';
import {portSchema} from 'core/protocol/messages';
import {createListSchema, createRecordSchema} from 'core/storage/storedDocument';

export const MAX_HOST_NAME_LENGTH = 40;

// `reportedName` is the plugin's name for the computer. `name` follows it until the pilot renames the host.
const simHostSchema = v.object({
    id: v.string(),
    name: v.string(),
    address: v.pipe(v.string(), v.ipv4()),
    port: portSchema,
    reportedName: v.fallback(v.string(), null),
    installationId: v.fallback(v.string(), null),
    simVersion: v.fallback(v.number(), null),
    aircraftKey: v.fallback(v.string(), null),
    lastSeen: v.fallback(v.pipe(v.string(), v.isoTimestamp()), null),
    isDefault: v.fallback(v.boolean(), false),
});

export const savedHostsSchema = createRecordSchema({hosts: createListSchema(simHostSchema)});

// A reinstalled plugin has a new installationId and the same name. Another computer that took over the address has neither.
function isOtherComputer(host, simulator) {
    return Boolean(host.installationId && simulator.installationId) && host.reportedName !== simulator.name;
}

function findHost(hosts, simulator) {
    return (
        hosts.find((host) => host.installationId !== null && host.installationId === simulator.installationId) ??
        hosts.find((host) => isSameEndpoint(host, simulator) && !isOtherComputer(host, simulator))
    );
}

function createHost(id, address) {
    return {id, name: address, reportedName: address, installationId: null, simVersion: null, aircraftKey: null, lastSeen: null, isDefault: false};
}

/**
 * Adds `simulator` to `hosts`, or updates the host that it already is. Only `address` and `port` are required.
 * Returns the new list and the saved record.
 */
export function saveHost(hosts, simulator, createId) {
    const knownHost = findHost(hosts, simulator);
    const previous = knownHost ?? createHost(createId(), simulator.address);
    const reportedName = simulator.name ?? previous.reportedName;
    const host = {
        ...previous,
        address: simulator.address,
        port: simulator.port,
        name: previous.name === previous.reportedName ? reportedName : previous.name,
        reportedName,
        installationId: simulator.installationId ?? previous.installationId,
        simVersion: simulator.simVersion ?? previous.simVersion,
        aircraftKey: simulator.aircraftKey ?? previous.aircraftKey,
    };
    // A typed address can turn out to be a saved computer under a new address.
    const isTypedDuplicate = (other) => other !== knownHost && other.installationId === null && isSameEndpoint(other, host);
    const duplicate = hosts.find(isTypedDuplicate);
    host.isDefault ||= duplicate?.isDefault ?? false;

    const remainingHosts = hosts.filter((other) => other !== duplicate);
    return {host, hosts: knownHost ? remainingHosts.map((other) => (other === knownHost ? host : other)) : [...remainingHosts, host]};
}

/** Records that the host answered at `timeMs`. While no host is the default, the one that answers becomes it. */
export function markHostSeen(hosts, hostId, timeMs) {
    const hasDefault = hosts.some((host) => host.isDefault);
    return hosts.map((host) => (host.id === hostId ? {...host, lastSeen: new Date(timeMs).toISOString(), isDefault: host.isDefault || !hasDefault} : host));
}

export function renameHost(hosts, hostId, name) {
    return hosts.map((host) => (host.id === hostId ? {...host, name} : host));
}

export function setDefaultHost(hosts, hostId) {
    return hosts.map((host) => ({...host, isDefault: host.id === hostId}));
}
