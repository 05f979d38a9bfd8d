import { amounts } from './amounts';
import { backup } from './backup';
import { common } from './common';
import { doses } from './doses';
import { editor } from './editor';
import { failure } from './failure';
import { insights } from './insights';
import { journal } from './journal';
import { lookup } from './lookup';
import { measure } from './measure';
import { medications } from './medications';
import { notes } from './notes';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { report } from './report';
import { schedules } from './schedules';
import { settings } from './settings';
import { time } from './time';
import { today } from './today';

export const englishResources = {
  amounts,
  backup,
  common,
  doses,
  editor,
  failure,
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
