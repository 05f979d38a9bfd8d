import { averageFrame } from './averageFrame';

const SIZE = 32;

const createFrame = ({ getPixel = () => [200, 40, 10, 255], paddingBytes = 0, ...overrides }) => {
  const bytesPerRow = SIZE * 4 + paddingBytes;
  const bytes = new Uint8Array(bytesPerRow * SIZE).fill(99);
  for (let row = 0; row < SIZE; row += 1) {
    for (let column = 0; column < SIZE; column += 1) {
      bytes.set(getPixel(row, column), row * bytesPerRow + column * 4);
    }
  }
  return {
    width: SIZE,
    height: SIZE,
    bytesPerRow,
    pixelFormat: 'rgb-rgba-8-bit',
    timestamp: 0,
    getPixelBuffer: () => bytes.buffer,
    ...overrides,
  };
};

describe('averageFrame', () => {
  it.each([
    ['rgb-rgba-8-bit', { red: 200, green: 40, blue: 10 }],
    ['rgb-bgra-8-bit', { red: 10, green: 40, blue: 200 }],
  ])('reads the channels of %s', (pixelFormat, expectedColor) => {
    expect(averageFrame(createFrame({ pixelFormat }), 'seconds')).toMatchObject(expectedColor);
  });

  it('skips the padding at the end of each row', () => {
    const frame = createFrame({ paddingBytes: 20 });

    expect(averageFrame(frame, 'seconds')).toMatchObject({ red: 200, green: 40, blue: 10 });
  });

  it('averages over the whole frame without rounding', () => {
    const getPixel = (row, column) => [
      row < SIZE / 2 ? 100 : 101,
      column < SIZE / 2 ? 0 : 50,
      0,
      0,
    ];

    expect(averageFrame(createFrame({ getPixel }), 'seconds')).toMatchObject({
      red: 100.5,
      green: 25,
    });
  });

  it.each([
    ['seconds', 1.5],
    ['nanoseconds', 1.5e9],
  ])('converts a timestamp in %s to milliseconds', (unit, timestamp) => {
    expect(averageFrame(createFrame({ timestamp }), unit).timestampMs).toBe(1500);
  });

  it('throws for another pixel format', () => {
    const frame = createFrame({ pixelFormat: 'yuv-420-8-bit-full' });

    expect(() => averageFrame(frame, 'seconds')).toThrow('received yuv-420-8-bit-full');
  });
});
