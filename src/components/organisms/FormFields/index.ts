export * from './DateTimeFields';
export * from './SelectField';
export * from './TextField';
export * from './IdentifierField';
