import { router } from 'expo-router';

import type { Viewer } from '../../hooks/useAccount';
import type { IconName } from '../ui/Icon';
import { getPermissions } from './permissions';

type FilledIcon<Name = IconName> = Name extends `${infer Base}-outline` ? Base : never;

export type Destination = {
  path: string;
  label: string;
  /** Replaces `label` in the tab bar. */
  shortLabel?: string;
  icon: FilledIcon;
  badgeCount?: number;
  /** Pushed above the tabs, instead of being one. */
  isStacked?: boolean;
};

const SETTINGS: Destination = {
  path: '/settings',
  label: 'Settings',
  icon: 'settings',
  isStacked: true,
};
const LEADERBOARD: Destination = { path: '/leaderboard', label: 'Leaderboard', icon: 'trophy' };
const MAX_TAB_COUNT = 5;

/** Lists the viewer's top-level screens, most used first. */
export function listDestinations(viewer: Viewer): Destination[] {
  const { isStaff, isStudentInClass } = getPermissions(viewer);
  if (isStaff) return listStaffDestinations(viewer);

  const inbox: Destination = {
    path: '/inbox',
    label: 'Inbox',
    icon: 'mail',
    badgeCount: viewer.account?.counts.unreadNotes,
  };
  const shop: Destination = { path: '/shop', label: 'Shop', icon: 'bag-handle' };
  if (!isStudentInClass) {
    return [
      { path: '/join', label: 'Join a class', icon: 'key', isStacked: true },
      inbox,
      shop,
      SETTINGS,
    ];
  }
  return [
    { path: '/home', label: 'Home', icon: 'home' },
    inbox,
    LEADERBOARD,
    shop,
    { path: '/profile', label: 'Profile', icon: 'person' },
    { path: '/classmates', label: 'Classmates', icon: 'people', isStacked: true },
    SETTINGS,
  ];
}

function listStaffDestinations(viewer: Viewer): Destination[] {
  const { isAdmin, isModerator, isTeaching } = getPermissions(viewer);
  const counts = viewer.account?.counts;
  const destinations: Destination[] = [];

  if (isAdmin) destinations.push({ path: '/school', label: 'School', icon: 'business' });
  if (isModerator) {
    destinations.push({
      path: '/reports',
      label: 'Reports',
      icon: 'shield-checkmark',
      badgeCount: counts?.openCases,
    });
  }
  if (isTeaching) {
    destinations.push(
      {
        path: '/roster',
        label: 'Roster',
        icon: 'people',
        badgeCount: viewer.currentClass?.joinRequestCount,
      },
      {
        path: '/tips',
        label: 'Tips to approve',
        shortLabel: 'Tips',
        icon: 'bulb',
        badgeCount: counts?.pendingPosts,
      },
      { path: '/homework', label: 'Homework', icon: 'school' },
      { path: '/feed', label: 'Feed', icon: 'chatbubbles' },
      LEADERBOARD,
      { path: '/insights', label: 'Insights', icon: 'bar-chart' },
    );
  } else {
    destinations.push({
      path: '/create-class',
      label: 'New class',
      icon: 'add-circle',
      isStacked: true,
    });
  }
  return [...destinations, SETTINGS];
}

/** Splits the destinations between a phone's tab bar and, for staff, its More screen. */
export function splitDestinations(viewer: Viewer): {
  tabs: Destination[];
  overflow: Destination[];
} {
  const destinations = listDestinations(viewer);
  if (!getPermissions(viewer).isTeaching)
    return { tabs: destinations.slice(0, MAX_TAB_COUNT), overflow: [] };

  const more: Destination = { path: '/more', label: 'More', icon: 'grid' };
  return {
    tabs: [...destinations.slice(0, MAX_TAB_COUNT - 1), more],
    overflow: destinations.slice(MAX_TAB_COUNT - 1),
  };
}

/** Opens a tab, closing any screens above the tabs so that they are not mounted twice. */
export function openTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function openDestination({ path, isStacked }: Destination): void {
  if (isStacked) router.navigate(path);
  else openTab(path);
}

export function getAccessibleName({ label, badgeCount }: Destination): string {
  return badgeCount ? `${label}, ${badgeCount} new` : label;
}
