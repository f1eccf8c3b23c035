const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's 6 MB limit on Android: 2,000 cached messages in a non-Latin script can exceed it. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_NAME);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key: PROPERTY_NAME, value: '50' }];
    return gradleConfig;
  });
};
