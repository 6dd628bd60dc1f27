export * from './CrewPickerScreen';
export * from './LocationField';
export * from './scheduleSchema';
export * from './ShiftFormScreen';
export * from './StandaloneShiftsScreen';
export * from './TimeFields';
