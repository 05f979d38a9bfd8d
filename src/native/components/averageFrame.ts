import type { Frame } from 'react-native-vision-camera';

import type { FrameSample } from '../../shared/services/nativeComponents';

type RgbFrame = Pick<
  Frame,
  'width' | 'height' | 'bytesPerRow' | 'pixelFormat' | 'timestamp' | 'getPixelBuffer'
>;

const BYTES_PER_PIXEL = 4;
const GREEN_OFFSET = 1;
// Every eighth pixel of every eighth row: 4,800 pixels of a VGA frame.
const PIXEL_STRIDE = 8;
const MILLISECONDS_PER_SECOND = 1e3;
const NANOSECONDS_PER_MILLISECOND = 1e6;

/** Returns the mean colour of an RGBA or BGRA frame. Runs on the camera's worklet runtime. */
export const averageFrame = (
  frame: RgbFrame,
  timestampUnit: 'seconds' | 'nanoseconds',
): FrameSample => {
  'worklet';
  // Each property read is a native call, so none is repeated inside the loop.
  const { width, height, bytesPerRow, pixelFormat, timestamp } = frame;
  if (pixelFormat !== 'rgb-rgba-8-bit' && pixelFormat !== 'rgb-bgra-8-bit') {
    throw new Error(`pixelFormat must be 8-bit RGBA or BGRA, received ${pixelFormat}`);
  }
  const redOffset = pixelFormat === 'rgb-rgba-8-bit' ? 0 : 2;
  const blueOffset = 2 - redOffset;
  const bytes = new Uint8Array(frame.getPixelBuffer());

  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  let pixelCount = 0;
  for (let row = 0; row < height; row += PIXEL_STRIDE) {
    for (let column = 0; column < width; column += PIXEL_STRIDE) {
      const index = row * bytesPerRow + column * BYTES_PER_PIXEL;
      redSum += bytes[index + redOffset] ?? 0;
      greenSum += bytes[index + GREEN_OFFSET] ?? 0;
      blueSum += bytes[index + blueOffset] ?? 0;
      pixelCount += 1;
    }
  }

  return {
    timestampMs:
      timestampUnit === 'seconds'
        ? timestamp * MILLISECONDS_PER_SECOND
        : timestamp / NANOSECONDS_PER_MILLISECOND,
    red: redSum / pixelCount,
    green: greenSum / pixelCount,
    blue: blueSum / pixelCount,
  };
};
