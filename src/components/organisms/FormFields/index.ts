export * from './DateTimeFields';
export * from './IdentifierField';
export * from './SelectField';
export * from './TextField';
