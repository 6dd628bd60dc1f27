export * from './BookingDetailScreen';
export * from './BookingFormScreen';
export * from './BookingsScreen';
