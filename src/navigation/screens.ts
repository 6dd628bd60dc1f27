import type { ComponentType } from 'react';

import {
  CrewPickerScreen,
  ShiftFormScreen,
  StandaloneShiftsScreen,
} from '@/screens/Assignments';
import { CodeEntryScreen, SignInScreen } from '@/screens/Auth';
import { AutoStaffScreen } from '@/screens/AutoStaff';
import {
  AvailabilityScreen,
  MemberAvailabilityScreen,
} from '@/screens/Availability';
import { BoardScreen } from '@/screens/Board';
import {
  BookingDetailScreen,
  BookingFormScreen,
  BookingsScreen,
} from '@/screens/Bookings';
import { CalendarFeedScreen } from '@/screens/CalendarFeed';
import {
  CheckInScreen,
  CheckOutScreen,
  OnShiftScreen,
} from '@/screens/CheckIn';
import {
  CrewScreen,
  InviteMemberScreen,
  MemberDetailScreen,
} from '@/screens/Crew';
import { FindCoverScreen } from '@/screens/FindCover';
import { HomeScreen } from '@/screens/Home';
import { HoursScreen } from '@/screens/Hours';
import { BookingImportScreen, ImportSettingsScreen } from '@/screens/Import';
import { InboxScreen } from '@/screens/Inbox';
import { LocationFormScreen, LocationsScreen } from '@/screens/Locations';
import { MoreScreen } from '@/screens/More';
import {
  AcceptInviteScreen,
  CreateOrganizationScreen,
} from '@/screens/Onboarding';
import {
  PayrollMemberScreen,
  PayrollScreen,
  PayScheduleScreen,
} from '@/screens/Payroll';
import { ReliabilityScreen } from '@/screens/Reliability';
import { ReportsScreen } from '@/screens/Reports';
import {
  DeleteAccountScreen,
  OrganizationSettingsScreen,
  ProfileScreen,
  SettingsScreen,
} from '@/screens/Settings';
import { ShiftDetailScreen } from '@/screens/ShiftDetail';
import { TimeEntryFormScreen } from '@/screens/TimeEntryForm';
import { TimesheetDetailScreen } from '@/screens/TimesheetDetail';
import { TimesheetsScreen } from '@/screens/Timesheets';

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
  Board: BoardScreen,
  CheckIn: CheckInScreen,
  CheckOut: CheckOutScreen,
  Home: HomeScreen,
  OnShift: OnShiftScreen,
  ShiftDetail: ShiftDetailScreen,

  // Bookings and locations
  BookingDetail: BookingDetailScreen,
  BookingForm: BookingFormScreen,
  Bookings: BookingsScreen,
  CrewPicker: CrewPickerScreen,
  LocationForm: LocationFormScreen,
  Locations: LocationsScreen,
  ShiftForm: ShiftFormScreen,
  StandaloneShifts: StandaloneShiftsScreen,

  // Import and availability
  Availability: AvailabilityScreen,
  BookingImport: BookingImportScreen,
  ImportSettings: ImportSettingsScreen,
  MemberAvailability: MemberAvailabilityScreen,

  // Timesheets
  Hours: HoursScreen,
  Reliability: ReliabilityScreen,
  TimeEntryForm: TimeEntryFormScreen,
  TimesheetDetail: TimesheetDetailScreen,
  Timesheets: TimesheetsScreen,

  // Payroll and reports
  Payroll: PayrollScreen,
  PayrollMember: PayrollMemberScreen,
  PaySchedule: PayScheduleScreen,
  Reports: ReportsScreen,

  // Staffing
  AutoStaff: AutoStaffScreen,
  FindCover: FindCoverScreen,

  // Notifications
  CalendarFeed: CalendarFeedScreen,
  Inbox: InboxScreen,
};
