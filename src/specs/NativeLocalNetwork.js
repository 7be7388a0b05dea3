// @flow strict-local
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NetworkInterface = {name: string, address: string, supportsBroadcast: boolean};

export interface Spec extends TurboModule {
    /** Returns one entry for each IPv4 address of an active interface, loopback excluded. */
    getInterfaces(): Array<NetworkInterface>;
    /** Resolves with false if iOS denies local network access, after the user has answered the prompt. Always true on Android. */
    requestPermission(): Promise<boolean>;
    /** Controls the lock without which some Android devices filter Wi-Fi broadcasts. iOS has no such lock. */
    setMulticastLockHeld(isHeld: boolean): void;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('NativeLocalNetwork'): Spec);
