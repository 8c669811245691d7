module.exports = require('@aboio/frontend/tailwind.config.cjs');
