import type { PointSources } from '../../contract/points';

export function formatPointSources({ homework, notes, props }: PointSources): string {
  return `Homework ${homework} · Notes ${notes} · Props ${props}`;
}
