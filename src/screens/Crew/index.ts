export * from './CrewScreen';
export * from './InviteMemberScreen';
export * from './MemberDetailScreen';
