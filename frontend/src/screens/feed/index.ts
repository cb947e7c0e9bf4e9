export { FeedScreen } from './FeedScreen';
export { NewPollScreen } from './NewPollScreen';
export { NewPostScreen } from './NewPostScreen';
export { PostScreen } from './PostScreen';
