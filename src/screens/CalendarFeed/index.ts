export { CalendarFeedScreen } from './CalendarFeedScreen';
