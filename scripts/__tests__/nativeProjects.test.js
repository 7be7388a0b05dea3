import fs from 'node:fs';
import path from 'node:path';
import {name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';
import {listFiles, PROJECT_ROOT, readPlist, readText, readXcodeProject, readXml} from '../nativeProjects';

const fontPaths = listFiles('assets/fonts', /\.ttf$/);

describe('iOS project', () => {
    const info = readPlist('ios/LineSelect/Info.plist');
    const project = readXcodeProject();

    test('compiles every native source file', () => {
        expect(project.sources).toEqual(listFiles('ios/LineSelect', /\.(m|mm|swift)$/));
    });

    test('bundles the fonts, the key click, the images and the privacy manifest', () => {
        expect(project.resources).toEqual([
            ...fontPaths,
            'assets/sounds/keyClick.wav',
            'ios/LineSelect/Images.xcassets',
            'ios/LineSelect/PrivacyInfo.xcprivacy',
        ]);
    });

    test('registers every font', () => {
        expect(info.UIAppFonts).toEqual([...fontPaths.map((fontPath) => path.basename(fontPath)), 'MaterialDesignIcons.ttf']);
    });

    test('has a purpose text for exactly the protected APIs that it uses or links', () => {
        const expectedKeys = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Microphone', 'PhotoLibraryAdd', 'PhotoLibrary'].map(
            (name) => `NS${name}UsageDescription`,
        );
        expect(Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')))).toEqual(
            Object.fromEntries(expectedKeys.map((key) => [key, expect.stringContaining('LineSelect')])),
        );
    });

    test('declares the Bonjour type that the permission probe browses', () => {
        const [, serviceType] = readText('ios/LineSelect/LocalNetwork/LocalNetwork.swift').match(/probeServiceType = "(.+)"/);
        expect(info.NSBonjourServices).toEqual([serviceType]);
    });

    test('is signed with the multicast entitlement only', () => {
        const entitlements = project.buildSettings.map(({CODE_SIGN_ENTITLEMENTS}) => readPlist(`ios/${CODE_SIGN_ENTITLEMENTS}`));
        expect(entitlements).toEqual(Array(2).fill({'com.apple.developer.networking.multicast': true}));
    });

    test('declares no tracking and no collected data', () => {
        expect(readPlist('ios/LineSelect/PrivacyInfo.xcprivacy')).toMatchObject({NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: []});
    });

    test('supports portrait and landscape on iPhone', () => {
        expect(info.UISupportedInterfaceOrientations).toEqual(['Portrait', 'LandscapeLeft', 'LandscapeRight'].map((name) => `UIInterfaceOrientation${name}`));
    });

    test('has an icon without an alpha channel, as the App Store requires', () => {
        const colorTypeOffset = 25;
        const rgbColorType = 2;
        const icon = fs.readFileSync(path.join(PROJECT_ROOT, 'ios/LineSelect/Images.xcassets/AppIcon.appiconset/AppIcon.png'));
        expect(icon[colorTypeOffset]).toBe(rgbColorType);
    });

    test('has the version of package.json', () => {
        expect(project.buildSettings.map(({MARKETING_VERSION}) => MARKETING_VERSION)).toEqual([version, version]);
    });

    test('starts the component that index.js registers', () => {
        expect(readText('ios/LineSelect/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
    });
});

test.each(listFiles('patches', /\.patch$/))('%s is applied to the installed package', (patchPath) => {
    const fileDiffs = readText(patchPath)
        .split(/^\+\+\+ b\//m)
        .slice(1);
    const missingLines = fileDiffs.flatMap((fileDiff) => {
        const [filePath, ...lines] = fileDiff.split('\n');
        const source = readText(filePath);
        return lines.filter((line) => line.startsWith('+') && !source.includes(line.slice(1)));
    });
    expect(fileDiffs).not.toEqual([]);
    expect(missingLines).toEqual([]);
});

describe('Android project', () => {
    const {manifest} = readXml('android/app/src/main/AndroidManifest.xml');
    const listPermissions = ({'uses-permission': permissions = []}) => [permissions].flat();

    test("requests exactly the expected permissions once the libraries' manifests are merged", () => {
        const libraryPermissions = Object.keys(dependencies)
            .map((name) => `node_modules/${name}/android/src/main`)
            .filter((directory) => fs.existsSync(path.join(PROJECT_ROOT, directory)))
            .flatMap((directory) => listFiles(directory, /AndroidManifest\w*\.xml$/))
            .flatMap((manifestPath) => listPermissions(readXml(manifestPath).manifest));
        const names = new Set([...libraryPermissions, ...listPermissions(manifest)].map((permission) => permission['android:name']));
        listPermissions(manifest)
            .filter((permission) => permission['tools:node'] === 'remove')
            .forEach((permission) => names.delete(permission['android:name']));

        expect([...names].sort()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.CAMERA',
            'android.permission.CHANGE_WIFI_MULTICAST_STATE',
            'android.permission.FOREGROUND_SERVICE',
            'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
            'android.permission.INTERNET',
            'android.permission.VIBRATE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'com.android.vending.BILLING',
        ]);
    });

    test('requests the storage permission only before Android 10', () => {
        expect(listPermissions(manifest)).toContainEqual({'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28'});
    });

    test('requires no optional hardware', () => {
        expect(manifest['uses-feature'].filter((feature) => feature['android:required'] !== 'false')).toEqual([]);
    });

    test('keeps its data out of backups and device transfers', () => {
        expect(manifest.application).toMatchObject({'android:allowBackup': 'false', 'android:dataExtractionRules': '@xml/data_extraction_rules'});
    });

    test('declares the recording service as a private media projection', () => {
        expect(manifest.application.service).toMatchObject({'android:exported': 'false', 'android:foregroundServiceType': 'mediaProjection'});
    });

    test('has the version of package.json', () => {
        expect(readText('android/app/build.gradle')).toContain(`versionName = "${version}"`);
    });

    test('starts the component that index.js registers', () => {
        expect(readText('android/app/src/main/java/com/lineselect/app/MainActivity.kt')).toContain(`getMainComponentName(): String = "${appName}"`);
    });
});
