import type { RefusalCode } from '@fifthset/domain';
import account from './account.json';
import assignments from './assignments.json';
import chat from './chat.json';
import common from './common.json';
import events from './events.json';
import exercises from './exercises.json';
import feed from './feed.json';
import guardians from './guardians.json';
import home from './home.json';
import load from './load.json';
import plans from './plans.json';
import planText from './planText.json';
import progress from './progress.json';
import sync from './sync.json';
import tabata from './tabata.json';
import teams from './teams.json';
import training from './training.json';
import wellness from './wellness.json';
import workouts from './workouts.json';

const refusals: Record<RefusalCode, string> = {
  ...common.refusals,
  ...account.refusals,
  ...assignments.refusals,
  ...chat.refusals,
  ...events.refusals,
  ...feed.refusals,
  ...guardians.refusals,
  ...teams.refusals,
};

export const en = {
  account,
  assignments,
  chat,
  common,
  events,
  exercises,
  feed,
  guardians,
  home,
  load,
  plans,
  planText,
  progress,
  refusals,
  sync,
  tabata,
  teams,
  training,
  wellness,
  workouts,
};
