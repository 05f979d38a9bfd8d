import type { Medication } from '../../../features/medications/medication';

export type MenuStep =
  | { kind: 'menu' | 'refill' | 'extraDose' | 'cancelChange' }
  | { kind: 'pause'; pauseId?: string }
  | { kind: 'restore'; duplicate: Medication };

export type MenuRowsProps = {
  medication: Medication;
  onOpenStep: (step: MenuStep) => void;
  onClose: () => void;
};
