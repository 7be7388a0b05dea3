// Lets Node run the project's ES modules and layer aliases: `node -r ./scripts/registerBabel.js FILE`.
require('@babel/register')({
    cwd: require('node:path').join(__dirname, '..'),
    configFile: false,
    presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
    plugins: [['module-resolver', {alias: require('../layerAliases')}]],
});
