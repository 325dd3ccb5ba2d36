import type { RecordSnapshot } from '@/types/records';

import { mergeCheckIns } from './mergeCheckIns';
import { mergeEnrollments } from './mergeEnrollments';
import { mergeWeeks } from './mergeWeeks';
import { omitUndoneTicks } from './undoneTicks';

/** The records that an import merges. It takes each of the others whole from one side. */
export type MergedRecords = Pick<RecordSnapshot, 'weeks' | 'enrollments' | 'lessons' | 'checkIns'>;

/** Returns every entry of `sides` once. Of two equal states of an entry, the first side's wins. */
export function mergeRecords(...sides: MergedRecords[]): MergedRecords {
  const enrollments = sides.flatMap((side) => side.enrollments);
  const weeks = mergeWeeks(sides.flatMap((side) => omitUndoneTicks(side, enrollments)));
  return {
    weeks,
    enrollments: mergeEnrollments(enrollments, weeks),
    lessons: {
      finishedIds: [...new Set(sides.flatMap((side) => side.lessons.finishedIds))],
      isOfferAnswered: sides.some((side) => side.lessons.isOfferAnswered),
    },
    checkIns: mergeCheckIns(sides.map((side) => side.checkIns)),
  };
}
