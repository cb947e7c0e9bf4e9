import type { Routes, TabRoutes } from '../types/routes';

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Home: '',
  Training: 'training',
  Load: 'load',
  Teams: 'teams',
  Chats: 'chats',
};

/** A parameter that a path does not name travels in the query string. */
export const STACK_PATHS: Record<Exclude<keyof Routes, 'Tabs'>, string> = {
  Settings: 'settings',
  Profile: 'settings/profile',
  DeleteAccount: 'settings/delete-account',
  Sync: 'sync',

  Join: 'join/:code?',
  Team: 'teams/:teamId',
  Club: 'clubs/:clubId',

  GuardianHome: 'guardian',
  Guardians: 'settings/guardians',

  Plan: 'plans/:planId',
  PlanBuilder: 'plan-builder/:planId?',
  PastePlan: 'paste-plan',
  Exercises: 'exercises',

  Assign: 'plans/:planId/assign',
  Assignment: 'assignments/:assignmentId',
  Schedule: 'schedule',
  Review: 'review',
  WorkingMaxes: 'maxes',

  LiveWorkout: 'workout',
  FinishWorkout: 'workout/finish',
  EditSession: 'edit-workout/:sessionId?',
  Summary: 'history/:sessionId',
  Activity: 'activity/:sessionId?',
  History: 'history',
  Progress: 'progress',
  Export: 'export',

  AthleteLoad: 'load/:athleteId',
  Alerts: 'alerts',

  Calendar: 'calendar',
  Event: 'events/:eventId',
  EventForm: 'edit-event/:eventId?',
  Attendance: 'events/:eventId/attendance',
  AttendanceStats: 'attendance',

  CheckIn: 'check-in',
  PainReport: 'pain',

  Conversation: 'chats/:conversationId',
  NewChat: 'new-chat',
  Feed: 'teams/:teamId/feed',
  Post: 'posts/:postId',
  NewPost: 'teams/:teamId/new-post',
  NewPoll: 'teams/:teamId/new-poll',

  Tabata: 'tabata',
  TabataEditor: 'tabata/edit/:templateId?',
  TabataRunner: 'tabata/run',
};
