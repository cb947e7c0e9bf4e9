import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '@fifthset/domain';

export type TabRoutes = Record<'Home' | 'Training' | 'Load' | 'Teams' | 'Chats', undefined>;

/** Parameters are ids only, so that every screen can open from a link. With no `athleteId`, it is the user's own. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Settings: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  Sync: undefined;

  Join: { code?: string } | undefined;
  Team: { teamId: string };
  Club: { clubId: string };

  GuardianHome: undefined;
  Guardians: undefined;

  Plan: { planId: string };
  PlanBuilder: { planId?: string } | undefined;
  PastePlan: undefined;
  Exercises: undefined;

  Assign: { planId: string };
  Assignment: { assignmentId: string };
  Schedule: { athleteId?: string } | undefined;
  Review: { teamId?: string } | undefined;
  WorkingMaxes: { teamId?: string } | undefined;

  LiveWorkout: undefined;
  FinishWorkout: undefined;
  EditSession: { sessionId?: string } | undefined;
  Summary: { sessionId: string };
  Activity: { sessionId?: string } | undefined;
  History: { athleteId?: string } | undefined;
  Progress: { athleteId?: string; exerciseId?: string } | undefined;
  Export: { athleteId?: string } | undefined;

  AthleteLoad: { athleteId: string };
  Alerts: undefined;

  Calendar: undefined;
  Event: { eventId: string };
  EventForm: { eventId?: string; date?: Day } | undefined;
  Attendance: { eventId: string };
  AttendanceStats: { teamId?: string } | undefined;

  CheckIn: undefined;
  PainReport: { athleteId?: string } | undefined;

  Conversation: { conversationId: string };
  NewChat: undefined;
  Feed: { teamId: string };
  Post: { postId: string };
  NewPost: { teamId: string };
  NewPoll: { teamId: string };

  Tabata: undefined;
  TabataEditor: { templateId?: string } | undefined;
  TabataRunner: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
