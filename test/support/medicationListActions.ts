import type { MedicationInput } from '../../src/features/prescriptions/saveMedication';
import { pressControl, renderWithMedication } from './renderApp';

/** Renders the Medications tab at 07:00 with one medication, by default Metformin at 08:00. */
export const renderMedicationList = async (overrides?: Partial<MedicationInput>) => {
  const result = await renderWithMedication(overrides);
  await pressControl('Medications', 'tab');
  return result;
};

export const pressMenuRow = async (name: string | RegExp) => {
  await pressControl(/^More for Metformin/);
  await pressControl(name);
};
