import type { ThemePreference } from '../database/enums';

export type Appearance = {
  /** Sets the theme of native dialogs, pickers and the keyboard. `system` removes the override. */
  setTheme: (preference: ThemePreference) => void;
};
