// Only NetInfo's native module is replaced, so its real reachability code runs.
const setUpLookup = isConnected => {
  jest.resetModules();
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected }),
  };
  jest.requireActual('react-native').NativeModules.RNCNetInfo = nativeModule;
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response('{"data":[]}'));
  const lookup = jest.requireActual('./createNativeLabelLookup').createNativeLabelLookup();
  const listRequestedHosts = () => fetch.mock.calls.map(([url]) => new URL(url).host);
  return { lookup, listRequestedHosts };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  globalThis.fetch.mockRestore();
  jest.useRealTimers();
});

describe('createNativeLabelLookup', () => {
  it('makes no request without a search', async () => {
    const { listRequestedHosts } = setUpLookup(true);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(listRequestedHosts()).toEqual([]);
  });

  it('makes no reachability request during or after a search', async () => {
    const { lookup, listRequestedHosts } = setUpLookup(true);

    await Promise.all([lookup.search('ibu'), jest.advanceTimersByTimeAsync(120_000)]);

    expect(listRequestedHosts()).toEqual(['dailymed.nlm.nih.gov']);
  });

  it('makes no request when offline', async () => {
    const { lookup, listRequestedHosts } = setUpLookup(false);

    await lookup.search('ibu');

    expect(listRequestedHosts()).toEqual([]);
  });
});
