export { DEPENDENT_TOPICS } from './dependentTopics';
export { LiveUpdatesProvider, useIsLive } from './LiveUpdatesProvider';
