import type { Area } from '../server/area';
import { announceMessage } from './announceMessage';
import { eraseFromChats } from './erase';
import { createGroupChat, leaveGroupChat } from './groups';
import { openDirectChat, openTeamChat } from './openChat';
import { followAccess, followBirthdays, followMessage, followTeam, followUser } from './reactions';

export const chat = {
  handlers: { openDirectChat, openTeamChat, createGroupChat, leaveGroupChat },
  reactions: { access: followAccess, users: followUser, teams: followTeam, messages: followMessage },
  announcers: { messages: announceMessage },
  sweep: followBirthdays,
  erase: eraseFromChats,
} satisfies Area;
