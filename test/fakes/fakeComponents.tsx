import { View } from 'react-native';

import type { NativeComponents } from '../../src/shared/services/nativeComponents';

/**
 * The native views for Jest. `fireEvent` calls their callback props:
 *
 *     await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2026, 0, 15));
 *     await fireEvent(screen.getByTestId('pulse-camera'), 'start', { hasTorch: true });
 *     await fireEvent(screen.getByTestId('pulse-camera'), 'sample', sample);
 */
export const fakeComponents: NativeComponents = {
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  LinearGradient: ({ style }) => <View style={style} />,
  PulseCamera: props => <View testID="pulse-camera" {...props} />,
};
