import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COACH_MODES, type CoachMode } from '@/types/profile';

import { COACH_MODE_LABELS } from './coachLabels';
import { CoachSection } from './CoachSection';
import { useCoachSetting } from './useCoachSetting';

const OPTIONS = COACH_MODES.map((value) => ({ value, title: COACH_MODE_LABELS[value] }));
const DESCRIPTIONS: Record<CoachMode, string> = {
  full: 'Set-up, form tips, breathing and counts.',
  brief: 'A short set-up, one tip and the counts.',
  countsOnly: 'Names, sides and counts.',
};

export function CoachingField(): ReactElement {
  const [mode, saveMode] = useCoachSetting('mode');
  return (
    <CoachSection title="Coaching" note={DESCRIPTIONS[mode]}>
      <SegmentedControl label="Coaching" options={OPTIONS} value={mode} onChange={saveMode} />
    </CoachSection>
  );
}
