import type { MedicationInput } from '../src/features/prescriptions/saveMedication';
import type { CalendarDate } from '../src/shared/time/calendarDate';
import { buildMedication, buildSchedule } from '../test/support/builders';

export const AS_NEEDED_MEDICATION_ID = 'sample-paracetamol';

export const buildSampleMedications = (startDate: CalendarDate): MedicationInput[] => [
  buildMedication({
    id: 'sample-metformin',
    name: 'Metformin',
    form: 'caplet',
    strength: '500 mg',
    stockCount: 46,
    refillThreshold: 10,
    instructions: 'Take with food.',
    schedules: [buildSchedule({ startDate, times: ['08:00', '20:00'] })],
  }),
  buildMedication({
    id: 'sample-lisinopril',
    name: 'Lisinopril',
    strength: '10 mg',
    stockCount: 9,
    refillThreshold: 7,
    schedules: [buildSchedule({ startDate })],
  }),
  buildMedication({
    id: 'sample-vitamin-d',
    name: 'Vitamin D3',
    form: 'capsule',
    strength: '25 μg',
    doseUnit: 'capsule',
    schedules: [buildSchedule({ startDate, times: ['12:30'] })],
  }),
  buildMedication({
    id: 'sample-warfarin',
    name: 'Warfarin',
    strength: '5 mg',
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
  buildMedication({
    id: 'sample-latanoprost',
    name: 'Latanoprost',
    form: 'drops_eye',
    doseUnit: 'drop',
    schedules: [buildSchedule({ startDate, times: ['22:00'] })],
  }),
  buildMedication({
    id: AS_NEEDED_MEDICATION_ID,
    name: 'Paracetamol',
    strength: '500 mg',
    doseAmount: 2,
    minGapHours: 4,
    maxPerDay: 8,
    stockCount: 24,
    refillThreshold: 6,
    schedules: [buildSchedule({ startDate, type: 'prn' })],
  }),
];
