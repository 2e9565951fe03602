const path = require('node:path');
const config = require('@saltbush/mobile/app.config');

const assetDirectory = path.relative(
  __dirname,
  path.dirname(require.resolve('@saltbush/mobile/assets/icon.png')),
);

// The app's own configuration, with its asset paths made relative to this project.
module.exports = JSON.parse(JSON.stringify(config), (_key, value) =>
  typeof value === 'string' && value.startsWith('./assets/')
    ? path.join(assetDirectory, path.basename(value))
    : value,
);
