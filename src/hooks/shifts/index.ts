export * from './checkIn';
export * from './checkOut';
export * from './confirmation';
export type { Reading } from './position';
export {
  SCHEDULE_DAY_COUNT,
  useBoard,
  useOwnShifts,
  useShift,
} from './queries';
export * from './shiftState';
