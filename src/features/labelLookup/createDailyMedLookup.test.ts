import { createDailyMedLookup } from './createDailyMedLookup';

const lookup = createDailyMedLookup({ isConnected: async () => true });

const stubFetch = (body, status = 200) =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(JSON.stringify(body), { status }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('createDailyMedLookup', () => {
  it('returns one readable name for the labels of several repackagers', async () => {
    stubFetch({
      data: [
        { setid: 'set-1', title: 'IBUPROFEN TABLET [EXAMPLE LABS]', spl_version: 3 },
        { setid: 'set-2', title: 'IBUPROFEN TABLET, FILM COATED [OTHER LABS]' },
      ],
    });

    expect(await lookup.search('ibu')).toEqual([{ name: 'Ibuprofen', labelSetId: 'set-1' }]);
  });

  it.each(['a&page=2#b', `50% "x" 'y' <b>`, '💊', 'أسبرين'])(
    'sends %j as the only parameter',
    async text => {
      const fetch = stubFetch({ data: [] });

      await lookup.search(` ${text} `);

      expect([...new URL(fetch.mock.calls[0][0]).searchParams]).toEqual([['drug_name', text]]);
    },
  );

  it('requests the label list without cookies', async () => {
    const fetch = stubFetch({ data: [] });

    await lookup.search('folic acid');

    expect(fetch).toHaveBeenCalledWith(
      'https://dailymed.nlm.nih.gov/dailymed/services/v2/spls.json?drug_name=folic%20acid',
      { credentials: 'omit', signal: expect.any(AbortSignal) },
    );
  });

  it('makes no request when offline', async () => {
    const fetch = stubFetch({ data: [] });
    const offlineLookup = createDailyMedLookup({ isConnected: async () => false });

    expect(await offlineLookup.search('ibu')).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('makes no request for blank text', async () => {
    const fetch = stubFetch({ data: [] });

    expect(await lookup.search('  ')).toEqual([]);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('rejects when the server refuses the request', async () => {
    stubFetch({}, 429);

    await expect(lookup.search('ibu')).rejects.toThrow('status 429');
  });

  it('rejects a response of another shape', async () => {
    stubFetch({ data: [{ setid: 'set-1' }] });

    await expect(lookup.search('ibu')).rejects.toThrow('title');
  });

  it('rejects after 5 seconds without a response', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(
        (_url, { signal }) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    const handleRejection = jest.fn();
    lookup.search('ibu').catch(handleRejection);

    await jest.advanceTimersByTimeAsync(4999);
    expect(handleRejection).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(handleRejection).toHaveBeenCalled();
  });
});
