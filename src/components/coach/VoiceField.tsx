import { useState, type ReactElement } from 'react';

import { SAMPLE_CLIP_ID } from '@/catalog/coachCatalog';
import type { SampleSource } from '@/services/coachAudio/coachAudio';
import { COACH_VOICES, type CoachVoice } from '@/types/coach';

import { CoachSection } from './CoachSection';
import { OptionList, type ListOption } from './OptionList';
import { useCoachSetting } from './useCoachSetting';
import { useSample } from './useSample';

const FULL_VOLUME = 1;

const OPTIONS: Record<CoachVoice, ListOption> = {
  female: { title: 'Female voice', description: 'Tap to hear', icon: 'play-circle-outline' },
  male: { title: 'Male voice', description: 'Tap to hear', icon: 'play-circle-outline' },
};

export function VoiceField(): ReactElement {
  const [voice, saveVoice] = useCoachSetting('voice');
  const [sample, setSample] = useState<SampleSource>();
  useSample(sample, FULL_VOLUME);

  function selectVoice(newVoice: CoachVoice): void {
    saveVoice(newVoice);
    setSample({ clipId: SAMPLE_CLIP_ID, voice: newVoice });
  }

  return (
    <CoachSection title="Coach voice">
      <OptionList
        label="Coach voice"
        values={COACH_VOICES}
        options={OPTIONS}
        selectedValue={voice}
        onSelect={selectVoice}
      />
    </CoachSection>
  );
}
