import {Platform} from 'react-native';
import Sound from 'react-native-sound';

/** A player ignores `play` until it has finished, which with the output latency takes up to about 300 ms. */
export const PLAYER_COUNT = 6;

function createPlayers() {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid) {
        Sound.setCategory('Playback', true);
    } else {
        // Ambient always mixes with other audio. With `mixWithOthers` the library adds a Bluetooth option that this category rejects.
        Sound.setCategory('Ambient', false);
    }
    const fileName = isAndroid ? 'asset:/sounds/keyClick.wav' : 'keyClick.wav';
    return Array.from({length: PLAYER_COUNT}, () => new Sound(fileName, Sound.MAIN_BUNDLE));
}

/** The `KeyClick` port. It rotates through several players, and is silent until they have loaded. */
export function createKeyClick() {
    let players = null;
    let playerIndex = 0;

    function preload() {
        players ??= createPlayers();
    }

    function play() {
        preload();
        players[playerIndex].play();
        playerIndex = (playerIndex + 1) % PLAYER_COUNT;
    }

    return {preload, play};
}
