// Writes the notices that the Licences screen shows. With --check it fails if they are out of date.
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT, 'src/app/screens/settings/licences.json');
const FONT_NAMES = {BarlowSemiCondensed: 'Barlow Semi Condensed', Inter: 'Inter', JetBrainsMono: 'JetBrains Mono'};
// Their dependencies are build tools or browser code, which the app does not contain.
const LEAF_PACKAGES = ['react-native', 'react-native-view-shot', '@react-native-vector-icons/common'];

const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');
const readManifest = (directory) => JSON.parse(readText(directory, 'package.json'));

function collectPackages(directory, componentByName = new Map()) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
        if (componentByName.has(name) || name.startsWith('@types/')) {
            continue;
        }
        const packageDirectory = [directory, ROOT].map((parent) => path.join(parent, 'node_modules', name)).find(fs.existsSync);
        const licenceFile = fs.readdirSync(packageDirectory).find((fileName) => /^licen[cs]e/i.test(fileName));
        componentByName.set(name, {name, licence: readManifest(packageDirectory).license, text: licenceFile && readText(packageDirectory, licenceFile)});
        if (!LEAF_PACKAGES.includes(name)) {
            collectPackages(packageDirectory, componentByName);
        }
    }
    return componentByName;
}

// Licence files wrap at 80 columns, which a phone would wrap a second time.
function unwrapParagraphs(text) {
    return text
        .trim()
        .split(/\r?\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n');
}

function createNotices() {
    const fonts = Object.entries(FONT_NAMES).map(([prefix, name]) => ({name, licence: 'OFL-1.1', text: readText(ROOT, 'assets/fonts', `${prefix}-OFL.txt`)}));
    const packages = [...collectPackages(ROOT).values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
    const components = [...fonts, ...packages].map((component) => ({...component, text: component.text && unwrapParagraphs(component.text)}));
    const texts = [...new Set(components.map(({text}) => text).filter(Boolean))];
    return {components: components.map(({name, licence, text}) => ({name, licence, textIndex: text ? texts.indexOf(text) : null})), texts};
}

const output = `${JSON.stringify(createNotices(), null, 4)}\n`;
if (!process.argv.includes('--check')) {
    fs.writeFileSync(OUTPUT_PATH, output);
} else if (readText(OUTPUT_PATH) !== output) {
    console.error(`${path.relative(ROOT, OUTPUT_PATH)} is out of date. Run "npm run generate".`);
    process.exitCode = 1;
}
