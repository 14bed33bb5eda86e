import type { Page, Person } from './common';
import type { PointSources } from './points';

/** `startDate` is a Monday in the school's time zone. */
export type WeekCount = { startDate: string; noteCount: number };

export type Insights = {
  weeks: WeekCount[];
  /** How many students received a visible public note within the overlooked window. */
  recognisedCount: number;
  students: (Person & { sources: PointSources })[];
  overlooked: Person[];
};

export type InsightRoutes = {
  'GET /classes/:id/insights': { response: Insights };
  'GET /classes/:id/suggestions': { response: Page<Person> };
};
