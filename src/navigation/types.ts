import type {
  NavigationContainerRefWithCurrent,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/* A param list must be a type alias: an interface does not satisfy ParamListBase. */

/** Tabs for crew, and stack screens for leads and owners. */
type PersonalParamList = {
  Availability: undefined;
  Hours: undefined;
  Settings: undefined;
};

export type TabParamList = PersonalParamList & {
  Board: undefined;
  Bookings: undefined | { filter?: 'past' | 'unassigned' | 'upcoming' };
  Home: undefined;
  More: undefined;
  /** `from` and `to` are `YYYY-MM-DD`. */
  Timesheets:
    | undefined
    | { filter?: 'all' | 'flagged' | 'unapproved'; from?: string; to?: string };
};

export type RootStackParamList = PersonalParamList & {
  // Signed out
  CodeEntry: { identifier: string };
  SignIn: undefined;

  // Signed in, with or without a membership
  AcceptInvite: undefined;
  CreateOrganization: undefined;
  DeleteAccount: undefined;

  // Member of an organization
  /** A `date` in the current month selects that month instead of the next. */
  AutoStaff: undefined | { date: string };
  BookingDetail: { bookingId: string };
  BookingForm: undefined | { bookingId?: string };
  BookingImport: undefined;
  CalendarFeed: undefined;
  CheckIn: { shiftId: string };
  CheckOut: { shiftId: string };
  Crew: undefined;
  CrewPicker: { bookingId: string };
  FindCover: { bookingId?: string; shiftId?: string };
  ImportSettings: undefined;
  Inbox: undefined;
  InviteMember: undefined;
  /** `newLocationId` is the id under which a new location is saved. */
  LocationForm: undefined | { locationId?: string; newLocationId?: string };
  Locations: undefined;
  MemberAvailability: { memberId: string };
  MemberDetail: { memberId: string };
  OnShift: { shiftId: string };
  OrganizationSettings: undefined;
  /** `date` selects the pay period that contains it. */
  Payroll: undefined | { date?: string };
  PayrollMember: { memberId: string; payPeriodId: string };
  PaySchedule: undefined;
  Profile: undefined;
  Reliability: { memberId: string };
  Reports: undefined;
  ShiftDetail: { shiftId: string };
  ShiftForm: undefined | { shiftId?: string };
  StandaloneShifts: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TimeEntryForm: { shiftId: string };
  TimesheetDetail: { shiftId: string };
};

type ScreenParamList = RootStackParamList & TabParamList;

export type TabName = keyof TabParamList;

export type ScreenName = Exclude<keyof ScreenParamList, 'Tabs'>;

/** A route name followed by its params, which may be omitted when the route requires none. */
export type ScreenTarget = {
  [Name in ScreenName]: undefined extends ScreenParamList[Name]
    ? [name: Name, params?: ScreenParamList[Name]]
    : [name: Name, params: ScreenParamList[Name]];
}[ScreenName];

export interface ScreenProps<Name extends ScreenName> {
  navigation: NativeStackNavigationProp<ScreenParamList, Name>;
  route: RouteProp<ScreenParamList, Name>;
}

export type RootNavigationRef =
  NavigationContainerRefWithCurrent<RootStackParamList>;

declare global {
  // React Navigation reads this namespace to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
