export * from './ShiftDetailScreen';
