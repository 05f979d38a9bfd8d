import type { Appearance } from '../../src/shared/services/appearance';

/** Themes the browser's own controls and scroll bars inside the phone's frame. */
export const previewAppearance: Appearance = {
  setTheme: preference =>
    document
      .getElementById('root')
      ?.style.setProperty('color-scheme', preference === 'system' ? 'light dark' : preference),
};
