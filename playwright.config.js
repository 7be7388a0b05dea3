import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    testMatch: '*.spec.js',
    outputDir: 'build/e2e',
    globalSetup: './e2e/support/globalSetup.js',
    forbidOnly: true,
    timeout: 90000,
    expect: {timeout: 15000},
    workers: 2,
    reporter: 'list',
    use: {launchOptions: getChromiumLaunchOptions(), viewport: {width: 390, height: 844}, hasTouch: true, actionTimeout: 15000, screenshot: 'only-on-failure'},
});
