export * from './PayrollMemberScreen';
export * from './PayrollScreen';
export * from './PayScheduleScreen';
