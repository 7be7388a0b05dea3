import NetInfo from '@react-native-community/netinfo';
import {combineLatest, distinctUntilChanged, interval, map, Observable, shareReplay, startWith, switchMap, takeWhile} from 'rxjs';
import NativeLocalNetwork from '../specs/NativeLocalNetwork';
import {callNative} from './callNative';

export const INTERFACE_POLL_INTERVAL_MS = 2000;
const LOCAL_CONNECTION_TYPES = ['wifi', 'ethernet', 'vpn'];
const TUNNEL_NAME_PATTERN = /^(u?tun|ipsec|ppp)\d/;
// 192.0.0.0/24 is what carriers assign to their own IPv4-over-IPv6 and Wi-Fi calling tunnels.
const CARRIER_ADDRESS_PREFIX = '192.0.0.';

/** Wi-Fi, Ethernet and a hotspot support broadcast, mobile data does not, and a VPN may lead to the simulator's network. */
function isLocalInterface({name, address, supportsBroadcast}) {
    return (supportsBroadcast || TUNNEL_NAME_PATTERN.test(name)) && !address.startsWith(CARRIER_ADDRESS_PREFIX);
}

// netinfo describes only the default route, which is mobile data on a phone that is the hotspot, so the interfaces are read too.
function readStatus(connectionType) {
    const interfaceIds = NativeLocalNetwork.getInterfaces()
        .filter(isLocalInterface)
        .map(({name, address}) => `${name}:${address}`);
    return {
        isAvailable: interfaceIds.length > 0 || LOCAL_CONNECTION_TYPES.includes(connectionType),
        networkId: interfaceIds.sort().join(',') || null,
    };
}

/** The `Network` port. */
export function createNetwork({isForeground$, scheduler}) {
    // By default netinfo polls a Google server to test internet access.
    NetInfo.configure({reachabilityShouldRun: () => false});
    const connectionType$ = new Observable((subscriber) => NetInfo.addEventListener(({type}) => subscriber.next(type))).pipe(startWith('unknown'));

    // Starting a hotspot raises no event, so the interfaces are polled for as long as there is no network.
    function pollStatus([connectionType, isForeground]) {
        return interval(INTERFACE_POLL_INTERVAL_MS, scheduler).pipe(
            startWith(null),
            map(() => readStatus(connectionType)),
            takeWhile(({isAvailable}) => isForeground && !isAvailable, true),
        );
    }

    return {
        status$: combineLatest([connectionType$, isForeground$]).pipe(
            switchMap(pollStatus),
            distinctUntilChanged((previous, next) => previous.isAvailable === next.isAvailable && previous.networkId === next.networkId),
            shareReplay({bufferSize: 1, refCount: true}),
        ),
        requestLocalNetworkPermission: () => callNative(async () => ((await NativeLocalNetwork.requestPermission()) ? 'granted' : 'denied')),
    };
}
