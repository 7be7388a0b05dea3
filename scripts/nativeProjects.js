const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {XMLParser, XMLValidator} = require('fast-xml-parser');
const plist = require('plist');
const xcode = require('xcode');

const PROJECT_ROOT = path.join(__dirname, '..');
const XCODE_PROJECT_PATH = 'ios/LineSelect.xcodeproj/project.pbxproj';

// Every path in this module's arguments and results is relative to the project root.

function readText(filePath) {
    return fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** Lists the files below `directory` whose path matches `pattern`. */
function listFiles(directory, pattern) {
    return fs
        .readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true})
        .map((filePath) => path.posix.join(directory, ...filePath.split(path.sep)))
        .filter((filePath) => pattern.test(filePath))
        .sort();
}

function readWellFormedXml(filePath) {
    const text = readText(filePath);
    const {err: error} = XMLValidator.validate(text);
    if (error) {
        throw new Error(`${filePath}:${error.line}: ${error.msg}`);
    }
    return text;
}

/** Attributes become properties under their qualified names, such as `android:name`. */
function readXml(filePath) {
    return new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''}).parse(readWellFormedXml(filePath));
}

function readPlist(filePath) {
    return plist.parse(readWellFormedXml(filePath));
}

/** Returns the files that the Xcode target compiles and bundles, and the build settings of each of its configurations. */
function readXcodeProject() {
    const {objects, rootObject} = xcode.project(path.join(PROJECT_ROOT, XCODE_PROJECT_PATH)).parseSync().hash.project;
    const objectsById = Object.assign({}, ...Object.values(objects));
    const pathsById = new Map();

    function collectPaths(id, parentPath) {
        if (!objectsById[id]) {
            throw new Error(`${XCODE_PROJECT_PATH} refers to the undefined object ${id}.`);
        }
        const {path: ownPath = '', children = []} = objectsById[id];
        pathsById.set(id, path.posix.join(parentPath, ownPath.replaceAll('"', '')));
        children.forEach(({value}) => collectPaths(value, pathsById.get(id)));
    }

    const project = objectsById[rootObject];
    collectPaths(project.mainGroup, 'ios');
    const target = objectsById[project.targets[0].value];
    const resolveReferences = (references) => references.map(({value}) => objectsById[value]);
    const listPhaseFiles = (phaseType) =>
        resolveReferences(resolveReferences(target.buildPhases).find(({isa}) => isa === phaseType).files)
            .map(({fileRef}) => pathsById.get(fileRef))
            .sort();

    return {
        sources: listPhaseFiles('PBXSourcesBuildPhase'),
        resources: listPhaseFiles('PBXResourcesBuildPhase'),
        buildSettings: resolveReferences(objectsById[target.buildConfigurationList].buildConfigurations).map(({buildSettings}) => buildSettings),
    };
}

/** Runs the React Native CLI and returns its standard output. A failure throws an error that contains its standard error. */
function runReactNativeCli(cliArguments) {
    const cliPath = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
    return execFileSync(process.execPath, [cliPath, ...cliArguments], {cwd: PROJECT_ROOT, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity});
}

module.exports = {PROJECT_ROOT, listFiles, readPlist, readText, readXcodeProject, readXml, runReactNativeCli};
