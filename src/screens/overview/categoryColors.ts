import type { ClassifiedCategory } from '../../domain/totals';

export const CATEGORY_CLASS_NAMES: Record<ClassifiedCategory, string> = {
  business: 'bg-business-graph',
  commute: 'bg-commute-graph',
  private: 'bg-private-graph',
};
