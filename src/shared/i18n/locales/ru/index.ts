import amounts from './amounts.json';
import backup from './backup.json';
import common from './common.json';
import doses from './doses.json';
import editor from './editor.json';
import failure from './failure.json';
import history from './history.json';
import insights from './insights.json';
import journal from './journal.json';
import lookup from './lookup.json';
import measure from './measure.json';
import medications from './medications.json';
import notes from './notes.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import report from './report.json';
import schedules from './schedules.json';
import settings from './settings.json';
import time from './time.json';
import today from './today.json';

export const catalogue = {
  amounts,
  backup,
  common,
  doses,
  editor,
  failure,
  history,
  insights,
  journal,
  lookup,
  measure,
  medications,
  notes,
  notifications,
  onboarding,
  report,
  schedules,
  settings,
  time,
  today,
};
