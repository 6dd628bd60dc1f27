export * from './BookingImportScreen';
export * from './ImportSettingsScreen';
