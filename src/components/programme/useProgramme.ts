import { getTargetPath, type TargetPath } from '@/engines/programme/path';
import { getProgrammePosition, type ProgrammePosition } from '@/engines/programme/position';
import { usePlanRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

export function useProgrammePosition(): ProgrammePosition {
  const { plan, profile } = usePlanRecords();
  const today = useToday();
  return getProgrammePosition(plan, profile, today);
}

export function useTargetPath(): TargetPath | undefined {
  const { plan } = usePlanRecords();
  const user = useUser();
  return getTargetPath(plan, user);
}
