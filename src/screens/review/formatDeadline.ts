import type { TFunction } from 'i18next';

/** `wording` is `hero` for the oldest of several drafts, and `deadline` for a single one. */
export function formatDeadline(t: TFunction, wording: 'hero' | 'deadline', daysLeft: number): string {
  if (daysLeft > 0) return t(`review.${wording}.dueIn`, { count: daysLeft });
  return t(`review.${wording}.${daysLeft === 0 ? 'dueToday' : 'overdue'}`);
}
