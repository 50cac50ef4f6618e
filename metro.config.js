const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { extendMetroConfig } = require('./scripts/extendMetroConfig');

module.exports = extendMetroConfig(getSentryExpoConfig(__dirname));
