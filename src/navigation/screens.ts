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

type ScreenComponents = {
  [Name in ScreenName]: ComponentType<ScreenProps<Name>>;
};

/** The component of each route. routes.ts decides where a route appears. */
export const screenComponents: ScreenComponents = {
  AcceptInvite: AcceptInviteScreen,
  AutoStaff: AutoStaffScreen,
  Availability: AvailabilityScreen,
  Board: BoardScreen,
  BookingDetail: BookingDetailScreen,
  BookingForm: BookingFormScreen,
  BookingImport: BookingImportScreen,
  Bookings: BookingsScreen,
  CalendarFeed: CalendarFeedScreen,
  CheckIn: CheckInScreen,
  CheckOut: CheckOutScreen,
  CodeEntry: CodeEntryScreen,
  CreateOrganization: CreateOrganizationScreen,
  Crew: CrewScreen,
  CrewPicker: CrewPickerScreen,
  DeleteAccount: DeleteAccountScreen,
  FindCover: FindCoverScreen,
  Home: HomeScreen,
  Hours: HoursScreen,
  ImportSettings: ImportSettingsScreen,
  Inbox: InboxScreen,
  InviteMember: InviteMemberScreen,
  LocationForm: LocationFormScreen,
  Locations: LocationsScreen,
  MemberAvailability: MemberAvailabilityScreen,
  MemberDetail: MemberDetailScreen,
  More: MoreScreen,
  OnShift: OnShiftScreen,
  OrganizationSettings: OrganizationSettingsScreen,
  Payroll: PayrollScreen,
  PayrollMember: PayrollMemberScreen,
  PaySchedule: PayScheduleScreen,
  Profile: ProfileScreen,
  Reliability: ReliabilityScreen,
  Reports: ReportsScreen,
  Settings: SettingsScreen,
  ShiftDetail: ShiftDetailScreen,
  ShiftForm: ShiftFormScreen,
  SignIn: SignInScreen,
  StandaloneShifts: StandaloneShiftsScreen,
  TimeEntryForm: TimeEntryFormScreen,
  TimesheetDetail: TimesheetDetailScreen,
  Timesheets: TimesheetsScreen,
};
