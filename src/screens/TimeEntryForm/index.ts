export * from './TimeEntryFormScreen';
