export * from './AvailabilityScreen';
export * from './MemberAvailabilityScreen';
