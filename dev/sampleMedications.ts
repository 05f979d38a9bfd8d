import type { MedicationInput } from '../src/features/prescriptions/saveMedication';
import { addCalendarDays, type CalendarDate } from '../src/shared/time/calendarDate';
import { buildMedication, buildSchedule } from '../test/support/builders';

/** Returns the sample patient's medications as they were first prescribed, by a short name. */
export const buildSampleMedications = (startDate: CalendarDate, today: CalendarDate) => {
  const buildDaily = (...times: string[]) => [buildSchedule({ startDate, times })];
  const buildAsNeeded = () => [buildSchedule({ startDate, type: 'prn' })];
  const buildSample = (name: string, fields: Partial<MedicationInput>) =>
    buildMedication({ id: `sample-${name.toLowerCase().replace(' ', '-')}`, name, ...fields });

  return {
    metformin: buildSample('Metformin', {
      strength: '500 mg',
      form: 'caplet',
      color: 'white',
      purpose: 'Diabetes',
      instructions: 'With food',
      stockCount: 46,
      refillThreshold: 10,
      schedules: buildDaily('08:00', '20:00'),
    }),
    lisinopril: buildSample('Lisinopril', {
      strength: '5 mg',
      color: 'red',
      purpose: 'Blood pressure',
      stockCount: 8,
      refillThreshold: 7,
      schedules: buildDaily('08:00'),
    }),
    bisoprolol: buildSample('Bisoprolol', {
      strength: '2.5 mg',
      color: 'yellow',
      purpose: 'Heart rate',
      instructions: 'Check your pulse first',
      stockCount: 52,
      schedules: buildDaily('08:00'),
    }),
    furosemide: buildSample('Furosemide', {
      strength: '40 mg',
      color: 'blue',
      purpose: 'Swollen ankles',
      instructions: 'Skip if your weight is under 70 kg',
      minGapHours: 4,
      maxPerDay: 2,
      schedules: buildDaily('08:00', '12:30'),
    }),
    prednisone: buildSample('Prednisone', {
      strength: '5 mg',
      color: 'orange',
      purpose: 'Arthritis flare',
      instructions: 'With breakfast',
      schedules: [
        buildSchedule({
          type: 'taper',
          startDate: addCalendarDays(today, -4),
          steps: [4, 3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 })),
        }),
      ],
    }),
    vitaminD: buildSample('Vitamin D3', {
      strength: '25 μg',
      form: 'capsule',
      doseUnit: 'capsule',
      color: 'brown',
      purpose: 'Bones',
      schedules: buildDaily('18:00'),
    }),
    warfarin: buildSample('Warfarin', {
      strength: '5 mg',
      color: 'magenta',
      purpose: 'Prevents blood clots',
      instructions: 'With the evening meal',
      maxPerDay: 1,
      stockCount: 27.5,
      refillThreshold: 5,
      schedules: [
        buildSchedule({ startDate, type: 'weekdays', weekdays: [1, 3, 5], times: ['18:00'] }),
        buildSchedule({
          startDate,
          type: 'weekdays',
          weekdays: [2, 4, 6, 7],
          times: ['18:00'],
          amount: 0.5,
        }),
      ],
    }),
    atorvastatin: buildSample('Atorvastatin', {
      strength: '20 mg',
      color: 'indigo',
      purpose: 'Cholesterol',
      schedules: buildDaily('22:00'),
    }),
    latanoprost: buildSample('Latanoprost', {
      form: 'drops_eye',
      doseUnit: 'drop',
      color: 'teal',
      purpose: 'Glaucoma',
      instructions: 'In the left eye',
      schedules: buildDaily('22:00'),
    }),
    alendronate: buildSample('Alendronate', {
      strength: '70 mg',
      color: 'green',
      purpose: 'Osteoporosis',
      instructions: 'Before breakfast, with water. Stay upright for 30 minutes.',
      schedules: [buildSchedule({ startDate, type: 'weekdays', weekdays: [7], times: ['07:00'] })],
    }),
    vitaminB12: buildSample('Vitamin B12', {
      strength: '1 mg',
      form: 'injection',
      doseUnit: 'injection',
      color: 'red',
      purpose: 'Anemia',
      schedules: [
        buildSchedule({
          startDate,
          type: 'monthly',
          monthDays: [15],
          intervalMonths: 1,
          times: ['10:00'],
        }),
      ],
    }),
    nitroglycerin: buildSample('Nitroglycerin', {
      strength: '400 mcg',
      form: 'spray',
      doseUnit: 'spray',
      color: 'red',
      purpose: 'Chest pain',
      instructions: 'Sit down and spray under the tongue',
      minGapHours: 5 / 60,
      maxPerDay: 3,
      schedules: buildAsNeeded(),
    }),
    paracetamol: buildSample('Paracetamol', {
      strength: '500 mg',
      color: 'white',
      purpose: 'Knee pain',
      doseAmount: 2,
      minGapHours: 4,
      maxPerDay: 8,
      stockCount: 24,
      refillThreshold: 6,
      schedules: buildAsNeeded(),
    }),
  };
};
