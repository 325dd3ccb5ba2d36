import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { updateCoachSettings } from '@/stores/settings/settingsActions';
import type { CoachSettings } from '@/types/coach';

/** Returns one coach setting and the function that saves it. */
export function useCoachSetting<Name extends keyof CoachSettings>(
  name: Name,
): [CoachSettings[Name], (value: CoachSettings[Name]) => void] {
  const runtime = useRuntime();
  const value = useRecords(({ coach }) => coach[name]);
  return [value, (newValue) => updateCoachSettings(runtime, { [name]: newValue })];
}
