import LinearGradient from 'react-native-linear-gradient';

import type { LinearGradientProps } from '../../shared/services/nativeComponents';

export const NativeLinearGradient = (props: LinearGradientProps) => <LinearGradient {...props} />;
