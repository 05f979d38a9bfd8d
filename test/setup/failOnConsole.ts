// Fails a test that calls console.error or console.warn. A test that expects such a call replaces
// the method: `jest.spyOn(console, 'error').mockImplementation(() => {})`.
import { format } from 'node:util';

const unexpectedCalls: Error[] = [];

const interceptConsole = () => {
  for (const method of ['error', 'warn'] as const) {
    // The error is thrown after the test, because the code under test could catch it here.
    console[method] = (...values) => {
      unexpectedCalls.push(new Error(`Unexpected console.${method}: ${format(...values)}`));
    };
  }
};

interceptConsole();

afterEach(() => {
  interceptConsole();
  const [firstCall] = unexpectedCalls.splice(0);
  if (firstCall) {
    throw firstCall;
  }
});
