export * from './checkIn';
export * from './checkOut';
export * from './confirmation';
export type { Reading } from './position';
export { useBoard, useOwnShifts, useShift } from './queries';
export * from './shiftState';
