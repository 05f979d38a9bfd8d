import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/support/renderApp';

/** Returns the style of each native stack screen, from the bottom of the stack to its top. */
const listStatusBarStyles = () =>
  screen.container
    .queryAll(({ type, parent }) => type === 'RNSScreen' && parent?.type === 'RNSScreenStack')
    .map(({ props }) => props.statusBarStyle);

describe('ScreenStatusBar', () => {
  it("gives the focused tab's style to the stack screen that holds the tabs", async () => {
    await renderApp();
    expect(listStatusBarStyles()).toEqual(['light']);

    await pressControl('Journal', 'tab');
    expect(listStatusBarStyles()).toEqual(['dark']);

    await pressControl('Today', 'tab');
    expect(listStatusBarStyles()).toEqual(['light']);
  });

  it('gives a pushed screen its own style', async () => {
    await renderApp();

    await pressControl('Settings');

    expect(listStatusBarStyles()).toEqual(['light', 'dark']);
  });
});
