const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands in what jest-expo replaces with mocks, and the add-ons that load only once a process. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outside = {
      fetch,
      Headers,
      Response,
      AbortController,
      AbortSignal,
      setTimeout,
      WebSocket: require('ws'),
      Database: require('better-sqlite3'),
      sharp: require('sharp'),
    };
  }
};
