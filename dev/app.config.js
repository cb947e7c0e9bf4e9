const { expo } = require('@fifthset/frontend/app.json');

// The app's own configuration, with its asset paths as seen from this folder.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../frontend/assets/'));
