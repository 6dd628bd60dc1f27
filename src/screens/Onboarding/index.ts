export * from './AcceptInviteScreen';
export * from './CreateOrganizationScreen';
export * from './PendingInvites';
export * from './SetupChecklist';
