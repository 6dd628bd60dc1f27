export * from './AttendanceTiles';
export * from './BoardScreen';
