import type { AsNeededSummary } from '../../features/doses/day/asNeededSummary';
import type { NamedDose, ProjectedDose } from '../../features/doses/dose';
import type { DoseStatus } from '../../features/doses/doseStatus';
import type { TravelGap } from '../../features/doses/homeTime';
import type { Medication } from '../../features/medications/medication';

/** The parts of the list that collapse to one line. `overdue` holds missed and optional doses. */
export type Section = 'travel' | 'logged' | 'overdue';

export type CardRow = { key: string } & (
  | { kind: 'sectionToggle'; section: Section; doses: ProjectedDose[]; isExpanded: boolean }
  | { kind: 'heading'; title: 'asNeeded' | 'intakes' | 'notices' }
  | { kind: 'message'; message: 'noDoses' | 'unknownDoses' | 'noDosesToday' | 'allLogged' }
  | {
      kind: 'groupHeader';
      /** The dose whose time and status the header shows. */
      dose: ProjectedDose;
      /** Null for a group that needs no answer. */
      status: DoseStatus | null;
      showsDate: boolean;
      unansweredDoseIds: string[];
      hasButtons: boolean;
      isPrimary: boolean;
    }
  | { kind: 'compactDose'; dose: NamedDose; status: DoseStatus }
  | {
      kind: 'actionDose';
      dose: ProjectedDose;
      status: DoseStatus;
      caution: string | null;
      hasSnooze: boolean;
      isAnswered: boolean;
      isPrimary: boolean;
    }
  | { kind: 'asNeeded'; summary: AsNeededSummary }
  | { kind: 'notice'; medication: Medication }
  | { kind: 'travelGap'; gap: TravelGap }
  | { kind: 'travelIntro' }
);

export type CardRowOf<Kind extends CardRow['kind']> = Extract<CardRow, { kind: Kind }>;

/** One item of the virtualised list: a slice of a card, or the refill banners between two cards. */
export type DayItem =
  | (CardRow & { isFirst: boolean; isLast: boolean })
  | { kind: 'refills'; key: string; medications: Medication[]; isCollapsed: boolean };

export const toCardItems = (rows: CardRow[]): DayItem[] =>
  rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));
