import type { Key } from '@fifthset/dev/demo/people';
import type { Routes, TabRoutes } from '@fifthset/frontend/src/types/routes';

/** Every screen, with who opens it and by which link. A name in braces is an id from the demo club. */
const SCREENS: Record<Exclude<keyof Routes, 'Tabs'> | keyof TabRoutes, Partial<Record<Key, string>>> = {
  Home: { marta: '', ana: '', mia: '', zofia: '', ewa: '', sam: '' },
  Training: { marta: 'training', sam: 'training' },
  Load: { marta: 'load', ana: 'load', sam: 'load' },
  Teams: { marta: 'teams', zofia: 'teams', sam: 'teams' },
  Chats: { marta: 'chats', ewa: 'chats', sam: 'chats' },

  Settings: { mia: 'settings', marta: 'settings' },
  Profile: { ana: 'settings/profile' },
  DeleteAccount: { marta: 'settings/delete-account' },
  Sync: { ana: 'sync' },

  Join: { sam: 'join' },
  Team: { marta: 'teams/{team}', ana: 'teams/{team}' },
  Club: { marta: 'clubs/{club}' },

  GuardianHome: { ewa: 'guardian' },
  Guardians: { mia: 'settings/guardians' },

  Plan: { marta: 'plans/{plan}' },
  PlanBuilder: { marta: 'plan-builder/{plan}', sam: 'plan-builder' },
  PastePlan: { marta: 'paste-plan' },
  Exercises: { marta: 'exercises' },

  Assign: { marta: 'plans/{plan}/assign' },
  Assignment: { marta: 'assignments/{doneAssignment}', ana: 'assignments/{openAssignment}' },
  Schedule: { ana: 'schedule', sam: 'schedule' },
  Review: { marta: 'review' },
  WorkingMaxes: { marta: 'maxes', sam: 'maxes' },

  LiveWorkout: { noor: 'workout', sam: 'workout' },
  FinishWorkout: { noor: 'workout/finish' },
  EditSession: { ana: 'edit-workout/{session}' },
  Summary: { ana: 'history/{session}', marta: 'history/{session}' },
  Activity: { ana: 'activity' },
  History: { ana: 'history', sam: 'history' },
  Progress: { ana: 'progress?exerciseId=back-squat', sam: 'progress' },
  Export: { ana: 'export' },

  AthleteLoad: { marta: 'load/{athlete}' },
  Alerts: { marta: 'alerts' },

  Calendar: { ana: 'calendar', sam: 'calendar' },
  Event: { marta: 'events/{pastEvent}', ana: 'events/{nextEvent}' },
  EventForm: { marta: 'edit-event/{nextEvent}' },
  Attendance: { marta: 'events/{pastEvent}/attendance' },
  AttendanceStats: { marta: 'attendance' },

  CheckIn: { ana: 'check-in' },
  PainReport: { noor: 'pain', marta: 'pain?athleteId={athlete}' },

  Conversation: { ana: 'chats/{team}' },
  NewChat: { marta: 'new-chat' },
  Feed: { ana: 'teams/{team}/feed' },
  Post: { ana: 'posts/{post}' },
  NewPost: { ana: 'teams/{team}/new-post' },
  NewPoll: { ana: 'teams/{team}/new-poll' },

  Tabata: { ana: 'tabata', sam: 'tabata' },
  TabataEditor: { ana: 'tabata/edit' },
  TabataRunner: { noor: 'tabata/run' },
};

export const STOPS = Object.entries(SCREENS).flatMap(([screen, links]) =>
  Object.entries(links).map(([who, link]) => ({ screen, who: who as Key, link })),
);
