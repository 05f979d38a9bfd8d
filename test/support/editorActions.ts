import { fireEvent, screen } from '@testing-library/react-native';

import type { DoseUnit } from '../../src/shared/database/enums';
import { parseLocalTime } from './builders';
import { confirmPicker, pressControl, typeText } from './renderApp';

export const openMedications = () => pressControl('Medications', 'tab');

/** Opens a blank editor from the Medications tab and types `name`. */
export const startMedication = async (name: string) => {
  await openMedications();
  await pressControl('Add medication');
  await typeText('Name', name);
};

/** Opens the editor of the medication `name` from the Medications tab. */
export const openEditor = async (name: string) => {
  await openMedications();
  await pressControl(new RegExp(`^${name}`));
  await screen.findByLabelText('Name');
};

export const selectOption = (label: string) => pressControl(label, 'radio');

/** Selects the kind of schedule whose label starts with `label`. */
export const selectScheduleKind = async (label: string) => {
  await pressControl(/^How often/);
  await pressControl(new RegExp(`^${label}`), 'radio');
};

export const selectUnit = async (unit: DoseUnit) => {
  await pressControl(/^Unit,/);
  await fireEvent(screen.getByLabelText('Unit'), 'valueChange', unit);
  await pressControl(/^Unit,/);
};

export const expandCard = (title: string) => pressControl(new RegExp(`^${title},`));

/** Presses the control `name` and confirms its picker with a time that `parseLocalTime` reads. */
export const pickTime = async (name: string | RegExp, time: string) => {
  await pressControl(name);
  await confirmPicker(parseLocalTime(time));
};

export const endAfterDoses = async (doseCount: number) => {
  await pressControl(/^Set (an|a start or) end$/);
  await selectOption('After a number of doses');
  await typeText('Number of doses', String(doseCount));
};

export const addScheduleWithAmount = async (amount: string) => {
  await pressControl('Add another schedule');
  await typeText('Amount per dose', amount);
};
