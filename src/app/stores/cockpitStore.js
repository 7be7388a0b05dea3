import {createStore} from 'zustand';
import {shallow} from 'zustand/shallow';
import {detectAircraft} from 'core/cockpit/aircraft';
import {selectUnits} from 'core/cockpit/units';
import {getAircraftName} from 'app/strings/aircraftName';

export function selectSelectedUnit({units, selectedPosition}) {
    return units.find((unit) => unit.position === selectedPosition);
}

/** Derives the aircraft and the units to show, and keeps the link subscribed to those units. */
export function createCockpitStore({link, connectionStore, hostsStore, catalogStore, preferencesStore, toastStore}) {
    const store = createStore(() => ({}));
    let previousInputs = null;

    function readInputs() {
        const {simulator, status, hostId} = connectionStore.getState();
        const {lastPosition, cduCount, layoutOverride} = preferencesStore.getState();
        // Until the host answers, its last aircraft is the likeliest one, and drawing it avoids a change of layout at launch.
        const isAwaitingHost = status === 'connecting' || status === 'lost';
        const expectedAircraftKey = isAwaitingHost ? hostsStore.getState().hosts.find((host) => host.id === hostId)?.aircraftKey : null;
        return {profiles: catalogStore.getState().catalog.profiles, simulator, expectedAircraftKey, lastPosition, cduCount, layoutOverride};
    }

    function updateCockpit() {
        const inputs = readInputs();
        if (shallow(inputs, previousInputs)) {
            return;
        }
        const previousAircraftKey = previousInputs?.simulator?.aircraftKey;
        previousInputs = inputs;

        const aircraftKey = inputs.simulator?.aircraftKey;
        const aircraft = detectAircraft(inputs.profiles, {...inputs.simulator, aircraftKey: aircraftKey ?? inputs.expectedAircraftKey});
        const {selectedPosition, units} = selectUnits(aircraft, inputs);
        store.setState({aircraft, selectedPosition, units});

        if (aircraftKey && previousAircraftKey && aircraftKey !== previousAircraftKey) {
            toastStore.getState().showToast('cdu.aircraftChanged', {aircraft: getAircraftName(aircraft)});
        }
        link.setSubscriptions(units.map(({position, unitType}) => ({position, unitType})));
        if (aircraftKey && selectedPosition !== inputs.lastPosition) {
            preferencesStore.setState({lastPosition: selectedPosition});
        }
    }

    [connectionStore, catalogStore, preferencesStore].forEach((source) => source.subscribe(updateCockpit));
    updateCockpit();
    return store;
}
