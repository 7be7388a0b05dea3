// Synthesizes assets/sounds/keyClick.wav: a bright contact followed by the lower sound of the key reaching its stop.
const fs = require('node:fs');
const path = require('node:path');

const SAMPLE_RATE_HZ = 48000;
const DURATION_S = 0.05;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.7 * 32767;
const DAMPED_SINES = [
    {startS: 0, frequencyHz: 5300, decayS: 0.0008, gain: 0.6},
    {startS: 0, frequencyHz: 3100, decayS: 0.0015, gain: 1},
    {startS: 0, frequencyHz: 1750, decayS: 0.0025, gain: 0.7},
    {startS: 0.007, frequencyHz: 2300, decayS: 0.0012, gain: 0.4},
    {startS: 0.007, frequencyHz: 820, decayS: 0.004, gain: 0.55},
    {startS: 0.007, frequencyHz: 310, decayS: 0.006, gain: 0.35},
];

function computeSample(timeS) {
    return DAMPED_SINES.reduce((sum, {startS, frequencyHz, decayS, gain}) => {
        const elapsedS = Math.max(0, timeS - startS);
        return sum + gain * Math.exp(-elapsedS / decayS) * Math.sin(2 * Math.PI * frequencyHz * elapsedS);
    }, 0);
}

/** Returns a mono 16-bit PCM file of `samples`, normalized to `PEAK_AMPLITUDE`. */
function encodeWav(samples) {
    const file = Buffer.alloc(HEADER_BYTE_COUNT + samples.length * BYTES_PER_SAMPLE);
    file.write('RIFF', 0);
    file.writeUInt32LE(file.length - 8, 4);
    file.write('WAVEfmt ', 8);
    file.writeUInt32LE(16, 16); // Size of the format chunk
    file.writeUInt16LE(1, 20); // PCM
    file.writeUInt16LE(1, 22); // Channel count
    file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
    file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
    file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    file.write('data', 36);
    file.writeUInt32LE(file.length - HEADER_BYTE_COUNT, 40);

    const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
    samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * scale), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE));
    return file;
}

const clickSamples = Array.from({length: Math.round(DURATION_S * SAMPLE_RATE_HZ)}, (_, index) => computeSample(index / SAMPLE_RATE_HZ));
fs.writeFileSync(path.join(__dirname, '../assets/sounds/keyClick.wav'), encodeWav(clickSamples));
