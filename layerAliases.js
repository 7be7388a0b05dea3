const path = require('node:path');

/** Import aliases of the layers in `src/`, shared by Babel and Vite. */
module.exports = Object.fromEntries(['app', 'billing', 'core', 'infra'].map((layer) => [layer, path.join(__dirname, 'src', layer)]));
