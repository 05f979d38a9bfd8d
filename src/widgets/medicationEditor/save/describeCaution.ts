import { formatAmount } from '../../../features/medications/amounts';
import { formatMedicationLabel } from '../../../features/medications/medication';
import type { SaveCaution } from '../../../features/prescriptions/reviewSave';
import type { DoseUnit } from '../../../shared/database/enums';
import { i18n } from '../../../shared/i18n/i18n';
import {
  formatDuration,
  formatRelativeDate,
  formatRelativeDateTime,
  formatShortDate,
  formatWeekday,
} from '../../../shared/locale/formatDateTime';
import { formatList } from '../../../shared/locale/formatList';
import type { CalendarDate } from '../../../shared/time/calendarDate';

export const describeCaution = (
  caution: SaveCaution,
  unit: DoseUnit,
  today: CalendarDate,
): string => {
  switch (caution.kind) {
    case 'uncoveredDates':
      return caution.firstDate === caution.lastDate
        ? i18n.t('editor:cautions.uncoveredDate', {
            date: formatRelativeDate(caution.firstDate, today),
          })
        : i18n.t('editor:cautions.uncoveredDates', {
            firstDate: formatShortDate(caution.firstDate, today),
            lastDate: formatShortDate(caution.lastDate, today),
          });
    case 'uncoveredWeekdays':
      return i18n.t('editor:cautions.uncoveredWeekdays', {
        weekdays: formatList(caution.weekdays.map(weekday => formatWeekday(weekday, 'long'))),
      });
    case 'overlap':
      return i18n.t('editor:cautions.overlap', {
        dateTime: formatRelativeDateTime(caution.scheduledAt, today),
      });
    case 'shortGap':
      return i18n.t('editor:cautions.shortGap', { gap: formatDuration(caution.gapMs) });
    case 'noSlack':
      return i18n.t('editor:cautions.noSlack');
    case 'highTotal':
      return i18n.t('editor:cautions.highTotal', { total: formatAmount(caution.total, unit) });
    case 'duplicateName':
      return i18n.t('editor:name.duplicate', {
        name: formatMedicationLabel(caution.duplicate.name, caution.duplicate.strength),
      });
    case 'clearedField':
      return i18n.t(`editor:cautions.clearedField.${caution.field}`);
    case 'keptChange':
    case 'replacedChange':
      return i18n.t(`editor:cautions.${caution.kind}`, {
        date: formatRelativeDate(caution.date, today),
      });
  }
};
