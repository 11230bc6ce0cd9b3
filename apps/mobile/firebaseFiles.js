const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

/** The operator's Firebase files, or null unless both are here. */
module.exports = Object.values(FILES).every(file => existsSync(join(__dirname, file)))
  ? FILES
  : null;
