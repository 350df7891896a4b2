import type { exportsTexts as english } from '../en/exports';

export const exportsTexts: typeof english = {};
