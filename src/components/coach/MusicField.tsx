import { useMemo, useState, type ReactElement } from 'react';

import { findMusicKey } from '@/catalog/downloadKeys';
import { useMedia } from '@/hooks/useMedia';
import { useMediaDownload } from '@/hooks/useMediaDownload';
import { MUSIC_CHOICES, type MusicChoice } from '@/types/coach';

import { CoachSection } from './CoachSection';
import { OptionList, type ListOption } from './OptionList';
import { useCoachSetting } from './useCoachSetting';
import { useSample } from './useSample';
import { VolumeControl } from './VolumeControl';

const OPTIONS: Record<MusicChoice, ListOption> = {
  off: { title: 'Off', icon: 'volume-mute-outline' },
  'still-water': { title: 'Still water', description: 'Slow and airy', icon: 'water-outline' },
  'morning-light': { title: 'Morning light', description: 'Soft keys', icon: 'sunny-outline' },
  'steady-pulse': { title: 'Steady pulse', description: 'A light beat', icon: 'pulse-outline' },
  own: { title: 'My own music', description: 'From any app', icon: 'headset-outline' },
};

/** The music and its volume. From the first change on, the chosen loop plays as a preview. */
export function MusicField(): ReactElement {
  const [music, saveMusic] = useCoachSetting('music');
  const [volume, saveVolume] = useCoachSetting('musicVolume');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const musicKey = findMusicKey(music);
  const previewKey = isPreviewing ? musicKey : undefined;
  const uri = useMedia(({ files }) => previewKey && files[previewKey]?.uri);
  // `useSample` restarts for each new object, so the identity must not change with the volume.
  const sample = useMemo(() => (uri ? { uri } : undefined), [uri]);
  useMediaDownload(previewKey);
  useSample(sample, volume);

  function selectMusic(newMusic: MusicChoice): void {
    saveMusic(newMusic);
    setIsPreviewing(true);
  }

  function changeVolume(newVolume: number): void {
    saveVolume(newVolume);
    setIsPreviewing(true);
  }

  return (
    <>
      <CoachSection
        title="Music"
        note={previewKey && !uri ? "You'll hear it once it has downloaded." : undefined}
      >
        <OptionList
          label="Music"
          values={MUSIC_CHOICES}
          options={OPTIONS}
          selectedValue={music}
          onSelect={selectMusic}
        />
      </CoachSection>
      <CoachSection title="Music volume">
        <VolumeControl volume={volume} isDisabled={!musicKey} onChange={changeVolume} />
      </CoachSection>
    </>
  );
}
