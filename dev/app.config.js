const { expo } = require('../app.json');

// Paths in app.json are relative to the repository root, which is the parent of this project root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
