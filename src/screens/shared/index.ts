export * from './ErrorNotice';
export * from './nameSchema';
export * from './roles';
export * from './TrialBanner';
export * from './UpgradeSheet';
