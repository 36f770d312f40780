import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import loadSqlite from '@sqlite.org/sqlite-wasm';

/** sqlite-wasm is an ES module, which Jest cannot load inside a test, so it is loaded here and handed in. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.sqliteWasm = await loadSqlite();
  }
}
