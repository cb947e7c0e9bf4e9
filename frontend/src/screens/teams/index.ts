export { ClubScreen } from './ClubScreen';
export { JoinScreen } from './JoinScreen';
export { TeamScreen } from './TeamScreen';
export { TeamsScreen } from './TeamsScreen';
