import { AREA_LABELS } from '@/text/labels';
import type { ClassEffort, ClassFocus, ClassSelection, ReadyMadeId } from '@/types/classes';

export const FOCUS_LABELS: Record<ClassFocus, string> = { wholeBody: 'Whole body', ...AREA_LABELS };

export const EFFORT_LABELS: Record<ClassEffort, string> = {
  stretch: 'Stretch',
  light: 'Gentle',
  strong: 'Strong',
};

interface ReadyMadeTexts {
  title: string;
  description: string;
  /** Shown in the overview. */
  note?: string;
}

export const READY_MADE_TEXTS: Record<ReadyMadeId, ReadyMadeTexts> = {
  'morning-wake-up': { title: 'Morning wake-up', description: 'Ease into the day' },
  'desk-break': { title: 'Desk break', description: 'Open up after sitting' },
  'stiff-back': {
    title: 'Stiff back',
    description: 'Slow, easy movement',
    note: 'This is easy movement, not treatment. Stop if anything hurts.',
  },
  'before-bed': {
    title: 'Before bed',
    description: 'Wind down quietly',
    note: 'It ends with you lying still, in silence.',
  },
  'classical-mat': {
    title: 'Classical mat',
    description: 'The traditional order',
    note: 'Easier steps stand in for the moves you haven’t learned yet.',
  },
};

/** Returns "Before bed", "Gentle belly class" or "Whole body stretch". */
export function formatClassTitle(selection: ClassSelection): string {
  if (selection.kind === 'readyMade') return READY_MADE_TEXTS[selection.id].title;
  const focus = FOCUS_LABELS[selection.focus];
  if (selection.effort === 'stretch') return `${focus} stretch`;
  return `${EFFORT_LABELS[selection.effort]} ${focus.toLowerCase()} class`;
}
