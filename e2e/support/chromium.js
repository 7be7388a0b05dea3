import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the Chromium that `CHROMIUM_PATH` names, or the first one on `PATH`. */
export function getChromiumLaunchOptions() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    }
    return {executablePath, args: ['--disable-quic']};
}
