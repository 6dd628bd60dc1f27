export * from './DeleteAccountScreen';
export * from './OrganizationSettingsScreen';
export * from './ProfileScreen';
export * from './SettingsScreen';
