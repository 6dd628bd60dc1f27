export { InboxButton } from './InboxButton';
export { InboxScreen } from './InboxScreen';
