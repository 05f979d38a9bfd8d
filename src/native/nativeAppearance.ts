import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance } from '../shared/services/appearance';

export const nativeAppearance: Appearance = {
  setTheme: preference =>
    SystemAppearance.setColorScheme(preference === 'system' ? 'auto' : preference),
};
