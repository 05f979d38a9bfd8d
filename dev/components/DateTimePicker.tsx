import './DateTimePicker.css';

import { format, parse, set } from 'date-fns';
import { useState, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import type { DateTimePickerProps } from '../../src/shared/services/nativeComponents';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };
// Without a maximum the browser accepts six-digit years.
const LATEST_DATE = new Date(9999, 11, 31);

export const DateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate = LATEST_DATE,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) => {
  const { t } = useTranslation();
  const formatValue = (date: Date) => format(date, INPUT_FORMATS[mode]);
  const [text, setText] = useState(formatValue(value));
  // Android's time picker ignores the limits, so they apply to dates only.
  const limits = mode === 'date' && {
    min: minimumDate && formatValue(minimumDate),
    max: formatValue(maximumDate),
  };

  const handleSubmit = (event: SyntheticEvent) => {
    event.preventDefault();
    const parsedValue = parse(text, INPUT_FORMATS[mode], value);
    const timeOfDay = { hours: value.getHours(), minutes: value.getMinutes() };
    onConfirm(mode === 'date' ? set(parsedValue, timeOfDay) : parsedValue);
  };

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div className="picker-backdrop" onClick={event => event.stopPropagation()}>
        <form className="system-surface picker" onSubmit={handleSubmit}>
          <h2>{title}</h2>
          <input
            required
            type={mode}
            aria-label={INPUT_LABELS[mode]}
            value={text}
            onChange={event => setText(event.target.value)}
            {...limits}
          />
          <div>
            <button type="button" onClick={onDismiss}>
              {t('cancel')}
            </button>
            <button type="submit">{t('done')}</button>
          </div>
        </form>
      </div>
    </Modal>
  );
};
