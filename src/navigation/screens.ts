import type { ComponentType } from 'react';

import { CodeEntryScreen, SignInScreen } from '@/screens/Auth';
import { CalendarFeedScreen } from '@/screens/CalendarFeed';
import {
  CrewScreen,
  InviteMemberScreen,
  MemberDetailScreen,
} from '@/screens/Crew';
import { InboxScreen } from '@/screens/Inbox';
import { MoreScreen } from '@/screens/More';
import {
  AcceptInviteScreen,
  CreateOrganizationScreen,
} from '@/screens/Onboarding';
import {
  DeleteAccountScreen,
  OrganizationSettingsScreen,
  ProfileScreen,
  SettingsScreen,
} from '@/screens/Settings';

import type { ScreenName, ScreenProps } from './types';

export type ScreenComponents = {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
};

/** The component of each route. routes.ts decides where a route appears. */
export const screenComponents: ScreenComponents = {
  // Account and team
  Crew: CrewScreen,
  InviteMember: InviteMemberScreen,
  MemberDetail: MemberDetailScreen,
  AcceptInvite: AcceptInviteScreen,
  CodeEntry: CodeEntryScreen,
  CreateOrganization: CreateOrganizationScreen,
  DeleteAccount: DeleteAccountScreen,
  More: MoreScreen,
  OrganizationSettings: OrganizationSettingsScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
  SignIn: SignInScreen,

  // Shifts

  // Bookings and locations

  // Import and availability

  // Timesheets

  // Payroll and reports

  // Staffing

  // Notifications
  CalendarFeed: CalendarFeedScreen,
  Inbox: InboxScreen,
};
