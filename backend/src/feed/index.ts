import type { Area } from '../server/area';
import { clearAfterPoll, clearAfterPost, clearAfterTeam, eraseFromFeeds } from './clearAway';
import { removeComment, removePoll, removePost } from './moderation';

export const feed = {
  handlers: { removePost, removeComment, removePoll },
  reactions: { posts: clearAfterPost, polls: clearAfterPoll, teams: clearAfterTeam },
  erase: eraseFromFeeds,
} satisfies Area;
