import { milliseconds, parseISO } from 'date-fns';
import { useState, type SyntheticEvent } from 'react';

import { useNow } from '../../src/shared/time/useNow';
import type { PreviewServices } from '../services/previewServices';
import { ActionButton, Section, Timestamp } from './controls';
import { advanceClockTo, changeSystemSetting } from './deviceActions';
import { useNotifierSnapshot } from './useNotifierSnapshot';
import { useTimeZone } from './useTimeZone';

const CLOCK_STEPS = [
  { label: '+10 min', durationMs: milliseconds({ minutes: 10 }) },
  { label: '+1 hour', durationMs: milliseconds({ hours: 1 }) },
  { label: '+1 day', durationMs: milliseconds({ days: 1 }) },
];

type ClockSectionProps = { services: PreviewServices };

export const ClockSection = ({ services }: ClockSectionProps) => {
  const { clock, notifier } = services;
  const now = useNow();
  const timeZone = useTimeZone(services);
  const [nextNotification] = useNotifierSnapshot(notifier).scheduled;
  const [dateTimeText, setDateTimeText] = useState('');

  const handleSubmit = (event: SyntheticEvent) => {
    event.preventDefault();
    changeSystemSetting(services, () => clock.setNow(parseISO(dateTimeText).getTime()));
    void notifier.emitSystemEvent('clockChange');
  };

  return (
    <Section title="Clock">
      <strong>
        <Timestamp at={now} />
      </strong>
      <div className="button-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <ActionButton
            key={label}
            label={label}
            onClick={() => advanceClockTo(services, clock.getNow() + durationMs)}
          />
        ))}
        <ActionButton
          label="To next notification"
          isDisabled={!nextNotification}
          onClick={() => advanceClockTo(services, nextNotification?.at ?? clock.getNow())}
        />
      </div>
      <form className="button-row" onSubmit={handleSubmit}>
        <input
          required
          type="datetime-local"
          aria-label="Clock date and time"
          max="9999-12-31T23:59"
          value={dateTimeText}
          onChange={event => setDateTimeText(event.target.value)}
        />
        <button>Set clock</button>
      </form>
      <p>Time zone: {timeZone}. Change it in DevTools, under More tools, Sensors, Location.</p>
    </Section>
  );
};
