const initializeCanvasKit = require('canvaskit-wasm/full');
const { TestEnvironment } = require('jest-environment-node');

// This module runs outside the Jest VM, so it can import an ES module, and each worker compiles
// the WebAssembly once for all of its test files.
const sqlitePromise = import('@sqlite.org/sqlite-wasm').then((module) => module.default());
const canvasKitPromise = initializeCanvasKit();

const originalTimeZone = process.env.TZ;

// Inside the VM, `process.env` is a copy that does not affect `Date`.
function setProcessTimeZone(timeZone) {
  const nextTimeZone = timeZone ?? originalTimeZone;
  if (nextTimeZone === undefined) delete process.env.TZ;
  else process.env.TZ = nextTimeZone;
}

module.exports = class WasmEnvironment extends TestEnvironment {
  async setup() {
    await Promise.all([super.setup(), sqlitePromise, canvasKitPromise]);
    Object.assign(this.global, { sqlitePromise, canvasKitPromise, setProcessTimeZone });
  }

  async teardown() {
    setProcessTimeZone(null);
    await super.teardown();
  }
};
