import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** Keeps Node's fetch under another name, because the Expo preset replaces `fetch` with a mock. */
export default class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
}
