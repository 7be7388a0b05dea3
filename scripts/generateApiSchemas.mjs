// Generates the app's valibot schemas from server/openapi.json. With --check, fails if the committed file is out of date.
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {createClient} from '@hey-api/openapi-ts';
import prettier from 'prettier';
import ts from 'typescript';

const INPUT_PATH = fileURLToPath(new URL('../server/openapi.json', import.meta.url));
const OUTPUT_PATH = fileURLToPath(new URL('../src/core/catalog/apiSchemas.js', import.meta.url));
const HEADER = '// Generated from server/openapi.json by scripts/generateApiSchemas.mjs. Do not edit.\n';

async function generateTypeScript() {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lineselect-schemas-'));
    try {
        await createClient({
            input: INPUT_PATH,
            output: outputDirectory,
            parser: {filters: {operations: {include: ['GET /api/v1/catalog']}, orphans: false}},
            plugins: [{name: 'valibot', definitions: '{{name}}Schema', requests: false, responses: false}],
            logs: {file: false, level: 'silent'},
        });
        return await readFile(path.join(outputDirectory, 'valibot.gen.ts'), 'utf8');
    } finally {
        await rm(outputDirectory, {recursive: true});
    }
}

async function generateJavaScript() {
    const {outputText} = ts.transpileModule(await generateTypeScript(), {compilerOptions: {module: 'esnext', target: 'es2022', removeComments: true}});
    const source = HEADER + outputText.replaceAll('\nexport ', '\n\nexport ');
    return prettier.format(source, {...(await prettier.resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH});
}

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
const expectedSource = await generateJavaScript();

if (!options.check) {
    await writeFile(OUTPUT_PATH, expectedSource);
} else if ((await readFile(OUTPUT_PATH, 'utf8')) !== expectedSource) {
    console.error(`${OUTPUT_PATH} does not match ${INPUT_PATH}. Run: node scripts/generateApiSchemas.mjs`);
    process.exitCode = 1;
}
