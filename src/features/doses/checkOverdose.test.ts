import { parseLocalTime } from '../../../test/support/builders';
import { checkOverdose } from './checkOverdose';

const buildIntake = (time, amount = 1) => ({
  actedAt: parseLocalTime(time),
  amount,
  scheduledAt: null,
});

const buildScheduledIntake = (time, scheduledTime = time) => ({
  ...buildIntake(time),
  scheduledAt: parseLocalTime(scheduledTime),
});

describe('minimum gap', () => {
  const limits = { minGapHours: 4, maxPerDay: null };

  it('passes at exactly the gap', () => {
    expect(checkOverdose(limits, buildIntake('12:00'), [buildIntake('08:00')])).toBeNull();
  });

  it('warns a minute before the gap ends', () => {
    const warning = checkOverdose(limits, buildIntake('11:59'), [buildIntake('08:00')]);

    expect(warning.gap).toEqual({ nearestIntakeAt: parseLocalTime('08:00'), minGapHours: 4 });
  });

  it('checks a back-dated dose against the later neighbour', () => {
    const warning = checkOverdose(limits, buildIntake('13:00'), [
      buildIntake('08:00'),
      buildIntake('14:00'),
    ]);

    expect(warning.gap.nearestIntakeAt).toBe(parseLocalTime('14:00'));
  });

  it('passes two schedules that share a time', () => {
    expect(
      checkOverdose(limits, buildScheduledIntake('08:00'), [buildScheduledIntake('08:00')]),
    ).toBeNull();
  });
});

describe('daily limit', () => {
  const limits = { minGapHours: null, maxPerDay: 4 };
  const buildFourIntakes = () =>
    ['10:00', '14:00', '18:00', '22:00'].map(time => buildIntake(time));

  it('passes at exactly the limit with decimal amounts', () => {
    const otherIntakes = [buildIntake('08:00', 0.4), buildIntake('12:00', 0.4)];

    expect(
      checkOverdose({ ...limits, maxPerDay: 1.2 }, buildIntake('16:00', 0.4), otherIntakes),
    ).toBeNull();
  });

  it('warns above the limit of the calendar day', () => {
    const warning = checkOverdose(limits, buildScheduledIntake('23:00'), buildFourIntakes());

    expect(warning.limit).toEqual({ period: 'calendarDay', total: 5, maxPerDay: 4 });
  });

  it('checks an unscheduled dose against the trailing 24 hours', () => {
    const warning = checkOverdose(limits, buildIntake('2027-03-02 02:00'), buildFourIntakes());

    expect(warning.limit).toEqual({ period: 'rolling24Hours', total: 5, maxPerDay: 4 });
  });

  it('no longer counts a dose after exactly 24 hours', () => {
    expect(checkOverdose(limits, buildIntake('2027-03-02 10:00'), buildFourIntakes())).toBeNull();
  });

  it('checks a back-dated dose against the 24 hours that follow it', () => {
    expect(
      checkOverdose(limits, buildIntake('2027-02-28 23:00'), buildFourIntakes()).limit.total,
    ).toBe(5);
  });

  it("passes a scheduled dose after yesterday's was taken late", () => {
    const lateIntake = buildScheduledIntake('09:30', '08:00');

    expect(
      checkOverdose({ ...limits, maxPerDay: 1 }, buildScheduledIntake('2027-03-02 08:00'), [
        lateIntake,
      ]),
    ).toBeNull();
  });
});
