import type { MutationMeta } from '@tanstack/react-query';

/** Marks a mutation that writes. Only such a mutation is followed by a sync. */
export const COMMAND_META = { isCommand: true };

export const isCommand = (meta: MutationMeta | undefined): boolean => meta?.isCommand === true;
