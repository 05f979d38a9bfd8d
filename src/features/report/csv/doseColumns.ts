import { memoize } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { formatUtcOffset } from '../../../shared/locale/formatUtcOffset';
import { toWallTime } from '../../../shared/time/wallTime';
import { formatUnitName } from '../../medications/amounts';
import { formatCsvNumber, formatCsvText } from './csvFormat';
import type { ExportedDose } from './listDosePages';

type DoseColumn = { title: string; formatCell: (dose: ExportedDose) => string };

/** Formats `instant` as "2027-03-01 08:00", which spreadsheets read as a time in every region. */
const formatDateTime = (instant: number | null, utcOffsetMinutes: number): string =>
  instant === null
    ? ''
    : new Date(toWallTime(instant, utcOffsetMinutes)).toISOString().slice(0, 16).replace('T', ' ');

/** Returns the columns in order. Each text is translated once, not once for each dose. */
export const createDoseColumns = (): DoseColumn[] => {
  const formatState = memoize((state: ExportedDose['state']) =>
    i18n.t(`report:csv.states.${state}`),
  );
  const formatUnit = memoize(formatUnitName);
  const scheduledText = i18n.t('report:csv.scheduled');
  const unscheduledText = i18n.t('report:csv.unscheduled');
  const flaggedText = i18n.t('report:csv.yes');
  return [
    { title: i18n.t('report:csv.columns.date'), formatCell: dose => dose.date },
    { title: i18n.t('report:pdf.medication'), formatCell: dose => formatCsvText(dose.name) },
    {
      title: i18n.t('report:csv.columns.strength'),
      formatCell: dose => formatCsvText(dose.strength ?? ''),
    },
    {
      title: i18n.t('report:csv.columns.kind'),
      formatCell: dose => (dose.scheduledAt === null ? unscheduledText : scheduledText),
    },
    { title: i18n.t('report:csv.columns.state'), formatCell: dose => formatState(dose.state) },
    {
      title: i18n.t('report:csv.columns.scheduledAt'),
      formatCell: dose => formatDateTime(dose.scheduledAt, dose.utcOffsetMinutes),
    },
    {
      title: i18n.t('report:csv.columns.takenAt'),
      formatCell: dose =>
        dose.state === 'taken' ? formatDateTime(dose.actedAt, dose.utcOffsetMinutes) : '',
    },
    {
      title: i18n.t('report:csv.columns.utcOffset'),
      formatCell: dose => formatUtcOffset(dose.utcOffsetMinutes),
    },
    {
      title: i18n.t('report:amountScheduled'),
      formatCell: dose =>
        dose.scheduledAt === null ? '' : formatCsvNumber(dose.scheduledAmount ?? dose.amount),
    },
    {
      title: i18n.t('report:amountTaken'),
      formatCell: dose => (dose.state === 'taken' ? formatCsvNumber(dose.amount) : ''),
    },
    { title: i18n.t('report:csv.columns.unit'), formatCell: dose => formatUnit(dose.doseUnit) },
    {
      title: i18n.t('report:csv.columns.warning'),
      formatCell: dose => (dose.overdoseFlag ? flaggedText : ''),
    },
  ];
};
