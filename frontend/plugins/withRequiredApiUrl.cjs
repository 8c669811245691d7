/**
 * Stops a build that would have no server. It is a plugin because tools that only read the
 * configuration, such as the linter, evaluate `app.config.ts` with no variables set.
 */
module.exports = function withRequiredApiUrl(config) {
  if (!config.extra.apiUrl) {
    throw new Error('API_URL must be set unless APP_VARIANT is development');
  }
  return config;
};
