import type { ComponentType } from 'react';

import type { ScreenName, ScreenProps } from './types';

export type ScreenComponents = {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
};

/** The component of each route. routes.ts decides where a route appears. */
export const screenComponents: ScreenComponents = {
  // Account and team

  // Shifts

  // Bookings and locations

  // Import and availability

  // Timesheets

  // Payroll and reports

  // Staffing

  // Notifications
};
