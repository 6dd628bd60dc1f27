export * from './HoursScreen';
