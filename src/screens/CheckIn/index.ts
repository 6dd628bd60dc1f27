export * from './CheckInScreen';
export * from './CheckOutScreen';
export * from './OnShiftScreen';
