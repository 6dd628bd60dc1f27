export * from './TimesheetDetailScreen';
