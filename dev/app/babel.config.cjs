module.exports = require('@aboio/frontend/babel.config.cjs');
