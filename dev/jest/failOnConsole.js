/* global afterEach */
const { format } = require('node:util');

// react-native-modal imports InteractionManager.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

// A test that expects a message replaces the method with `jest.spyOn(...).mockImplementation()`.
const consoleErrors = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (LIBRARY_WARNING.test(message)) return;
    consoleErrors.push(new Error(`Unexpected console.${method}: ${message}`));
  };
}

// Throwing from the console method itself would let the code under test catch the error.
afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError !== undefined) throw firstError;
});
