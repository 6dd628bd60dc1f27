export * from './LocationFormScreen';
export * from './LocationsScreen';
