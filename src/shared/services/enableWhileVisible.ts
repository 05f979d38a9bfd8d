/**
 * Returns the `enabled` option for the query of a tab. A hidden tab loads its data once, and no
 * command waits for it: it refetches when it becomes visible.
 */
export const enableWhileVisible =
  (isVisible: boolean) =>
  ({ state }: { state: { data: unknown } }): boolean =>
    isVisible || state.data === undefined;
