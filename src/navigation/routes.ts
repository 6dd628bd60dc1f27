import type { ComponentType } from 'react';

import type { Schema } from '@/data';

import { screenComponents } from './screens';
import type { ScreenName, TabName } from './types';

type Role = Schema<'Role'>;

export const AUTH_ROUTES = ['SignIn', 'CodeEntry'] as const;

export const ONBOARDING_ROUTES = [
  'CreateOrganization',
  'AcceptInvite',
  'DeleteAccount',
] as const;

const CREW_TABS = ['Home', 'Availability', 'Hours', 'Settings'] as const;
const MANAGER_TABS = [
  'Home',
  'Board',
  'Bookings',
  'Timesheets',
  'More',
] as const;

export function getTabNames(role: Role): readonly TabName[] {
  return role === 'crew' ? CREW_TABS : MANAGER_TABS;
}

/** Every route of a member that is not a tab. The server decides what each role may read there. */
export function getStackNames(role: Role): ScreenName[] {
  const excludedNames = new Set<string>([
    ...AUTH_ROUTES,
    ...MANAGER_TABS,
    ...getTabNames(role),
  ]);
  return (Object.keys(screenComponents) as ScreenName[]).filter(
    (name) => !excludedNames.has(name),
  );
}

/** Pairs each name with its component. screens.ts has checked each component's props against its route. */
export function getRoutes<Name extends ScreenName>(
  names: readonly Name[],
): { component: ComponentType; name: Name }[] {
  return names.map((name) => ({
    component: screenComponents[name] as ComponentType,
    name,
  }));
}
