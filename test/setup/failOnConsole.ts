// Fails a test that calls console.error or console.warn. A test that expects such a call replaces
// the method: `jest.spyOn(console, 'error').mockImplementation(() => {})`.
import { format } from 'node:util';

const IGNORED_MESSAGES = [
  // @gorhom/bottom-sheet passes dependency arrays, which Reanimated needs only on the web.
  '[Reanimated] Dependencies should only be used on the web',
  // @gorhom/bottom-sheet asks for a native view tag, which the test renderer does not have.
  "Couldn't find the scrollable node handle id!",
];

const unexpectedCalls: Error[] = [];

const interceptConsole = () => {
  for (const method of ['error', 'warn'] as const) {
    // The error is thrown after the test, because the code under test could catch it here.
    console[method] = (...values) => {
      const message = format(...values);
      if (!IGNORED_MESSAGES.some(prefix => message.startsWith(prefix))) {
        unexpectedCalls.push(new Error(`Unexpected console.${method}: ${message}`));
      }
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
