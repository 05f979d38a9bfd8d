import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { WAVEFORM_POINT_COUNT } from '../../features/heartRate/computeWaveform';
import type { MeasurementStore } from '../../features/heartRate/measurementStore';
import { useAppTheme } from '../../shared/theme/useAppTheme';

const VIEW_BOX_WIDTH = 320;
const HEIGHT = 80;
const STROKE_WIDTH = 2.5;

const scaleX = scaleLinear([0, WAVEFORM_POINT_COUNT - 1], [0, VIEW_BOX_WIDTH]);
const scaleY = scaleLinear([-1, 1], [HEIGHT - STROKE_WIDTH, STROKE_WIDTH]);
const buildPath = line<number>((_, index) => scaleX(index), scaleY).curve(curveMonotoneX);

type WaveformProps = {
  store: MeasurementStore;
};

/** The only component that renders on every camera frame. */
export const Waveform = ({ store }: WaveformProps) => {
  const { colors } = useAppTheme();
  const waveform = useStore(store, state => state.waveform);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={buildPath(waveform) ?? ''}
        fill="none"
        stroke={colors.onGradient}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
};
