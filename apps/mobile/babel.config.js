// Metro reads the Babel configuration from the app's directory, not from the workspace root.
module.exports = require('../../babel.config');
