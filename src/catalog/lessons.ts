import type { Lesson } from '@/types/lessons';

import lessonsJson from './coaching/lessons.json';

/** In the order in which they build on each other. */
export const LESSONS: readonly Lesson[] = lessonsJson;
