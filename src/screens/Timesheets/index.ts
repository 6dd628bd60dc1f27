export * from './TimesheetsScreen';
