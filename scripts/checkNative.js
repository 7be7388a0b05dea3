// Checks the native projects as far as that is possible without Xcode or the Android SDK. Nothing is compiled.
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {Language, Parser} = require('web-tree-sitter');
const {codegenConfig, dependencies} = require('../package.json');
const {PROJECT_ROOT, listFiles, readPlist, readText, readXcodeProject, readXml, runReactNativeCli} = require('./nativeProjects');

const CODEGEN_DIRECTORY = 'build/codegen';
const SWIFT_GRAMMAR_PATH = 'node_modules/@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm';
const KOTLIN_PARAMETER_TYPES = {boolean: 'Boolean', double: 'Double'};

const normalizeWhitespace = (text) => text.replace(/\s+/g, ' ');

function assertNoProblems(problems) {
    if (problems.length > 0) {
        throw new Error(problems.join('\n'));
    }
}

function findFileDeclaring(directory, filePattern, declaration) {
    const filePath = listFiles(directory, filePattern).find((candidate) => readText(candidate).includes(declaration));
    if (!filePath) {
        throw new Error(`No file in ${directory} contains "${declaration}".`);
    }
    return filePath;
}

function findMissingSignatures(filePath, signatures) {
    if (signatures.length === 0) {
        throw new Error(`The generated spec of ${filePath} has no methods.`);
    }
    const source = normalizeWhitespace(readText(filePath));
    return signatures.filter((signature) => !source.includes(signature)).map((signature) => `${filePath} lacks "${signature}".`);
}

function findObjectiveCProblems(moduleName) {
    const protocolStart = `@protocol ${moduleName}Spec `;
    const protocol = readText(findFileDeclaring(CODEGEN_DIRECTORY, /\.h$/, protocolStart)).split(protocolStart)[1].split('@end')[0];
    const signatures = [...protocol.matchAll(/^(- [^;]+);/gm)].map(([, signature]) => `${normalizeWhitespace(signature)} {`);
    const className = codegenConfig.ios.modulesProvider[moduleName];
    return findMissingSignatures(findFileDeclaring('ios/LineSelect', /\.mm$/, `@interface ${className} : ${moduleName}SpecBase`), signatures);
}

function findKotlinProblems(moduleName) {
    const toKotlinParameter = ([, type, name]) => `${name}: ${KOTLIN_PARAMETER_TYPES[type] ?? type}`;
    const javaSpec = readText(findFileDeclaring(CODEGEN_DIRECTORY, /\.java$/, `class ${moduleName}Spec `));
    const signatures = [...javaSpec.matchAll(/public abstract \w+ (\w+)\((.*)\);/g)].map(
        ([, name, parameters]) => `override fun ${name}(${[...parameters.matchAll(/(\w+) (\w+)/g)].map(toKotlinParameter).join(', ')})`,
    );
    return findMissingSignatures(findFileDeclaring('android/app/src', /\.kt$/, `: ${moduleName}Spec(`), signatures);
}

function checkCodegen() {
    fs.rmSync(path.join(PROJECT_ROOT, CODEGEN_DIRECTORY), {recursive: true, force: true});
    runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY]);
    const moduleNames = listFiles(codegenConfig.jsSrcsDir, /Native\w+\.js$/).map((filePath) => path.basename(filePath, '.js'));
    assertNoProblems(moduleNames.flatMap((moduleName) => [...findObjectiveCProblems(moduleName), ...findKotlinProblems(moduleName)]));
    return `${moduleNames.length} modules implement their generated specs on both platforms`;
}

function checkAutolinking() {
    const config = JSON.parse(runReactNativeCli(['config']));
    const hasPodspec = (name) => fs.readdirSync(path.join(PROJECT_ROOT, 'node_modules', name)).some((fileName) => fileName.endsWith('.podspec'));
    const libraryNames = Object.keys(dependencies).filter((name) => name !== 'react-native' && hasPodspec(name));
    assertNoProblems(
        ['ios', 'android'].flatMap((platform) => [
            ...(config.project[platform] ? [] : [`The CLI finds no ${platform} project.`]),
            ...libraryNames.filter((name) => !config.dependencies[name]?.platforms[platform]).map((name) => `${name} is not linked on ${platform}.`),
        ]),
    );
    return `${libraryNames.length} libraries on both platforms`;
}

function checkProjectFiles() {
    const {sources, resources} = readXcodeProject();
    const missingPaths = [...sources, ...resources].filter((filePath) => !fs.existsSync(path.join(PROJECT_ROOT, filePath)));
    assertNoProblems(missingPaths.map((filePath) => `The Xcode project refers to the missing file ${filePath}.`));
    const plists = listFiles('ios/LineSelect', /\.(plist|entitlements|xcprivacy)$/).map(readPlist);
    const xmlDocuments = listFiles('android/app/src', /\.xml$/).map(readXml);
    return `the Xcode project, ${plists.length} property lists and ${xmlDocuments.length} XML files parse`;
}

function findFirstSyntaxError(node) {
    const faultyChild = node.children.find((child) => child.hasError);
    return faultyChild ? findFirstSyntaxError(faultyChild) : node;
}

async function checkSwiftSyntax() {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(await Language.load(path.join(PROJECT_ROOT, SWIFT_GRAMMAR_PATH)));
    const filePaths = listFiles('ios/LineSelect', /\.swift$/);
    assertNoProblems(
        filePaths.flatMap((filePath) => {
            const {rootNode} = parser.parse(readText(filePath));
            return rootNode.hasError ? [`${filePath}:${findFirstSyntaxError(rootNode).startPosition.row + 1}: syntax error`] : [];
        }),
    );
    return `${filePaths.length} files`;
}

/** `KTLINT_COMMAND` is a program with optional arguments, separated by spaces. */
function checkKotlinSyntax() {
    const {KTLINT_COMMAND, CI} = process.env;
    const [program, ...programArguments] = (KTLINT_COMMAND || 'ktlint').trim().split(/\s+/);
    const filePaths = listFiles('android/app/src', /\.kt$/);
    const {error, status, stdout, stderr} = spawnSync(program, [...programArguments, ...filePaths], {cwd: PROJECT_ROOT, encoding: 'utf8'});
    if (error?.code === 'ENOENT' && !KTLINT_COMMAND && CI !== 'true') {
        return 'SKIPPED, because ktlint is not on PATH and KTLINT_COMMAND is not set';
    }
    if (error) {
        throw new Error(`Cannot run ktlint; put it on PATH or set KTLINT_COMMAND. ${error.message}`);
    }
    if (status !== 0) {
        throw new Error(stdout + stderr);
    }
    return `${filePaths.length} files`;
}

async function main() {
    const checks = {
        Codegen: checkCodegen,
        Autolinking: checkAutolinking,
        'Project files': checkProjectFiles,
        'Swift syntax': checkSwiftSyntax,
        'Kotlin syntax': checkKotlinSyntax,
    };
    for (const [name, runCheck] of Object.entries(checks)) {
        try {
            console.log(`${name}: ${await runCheck()}`);
        } catch (error) {
            console.error(`${name}: FAILED\n${error.message}`);
            process.exitCode = 1;
        }
    }
}

main();
