/* global afterEach */
const { format } = require('node:util');

// A test that expects a message replaces the method with `jest.spyOn(...).mockImplementation()`.
const consoleErrors = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    consoleErrors.push(new Error(`Unexpected console.${method}: ${format(...values)}`));
  };
}

// Throwing from the console method itself would let the code under test catch the error.
afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError !== undefined) throw firstError;
});
