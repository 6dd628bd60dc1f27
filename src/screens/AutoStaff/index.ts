export * from './AutoStaffScreen';
