export * from './CodeEntryScreen';
export * from './CodeForm';
export * from './IdentifierForm';
export * from './SignInScreen';
