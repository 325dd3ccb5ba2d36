import { MAX_BACKUP_MEGABYTES, type BackupProblem } from '@/storage/backupFile';

export const PROBLEM_MESSAGES: Record<BackupProblem, { title: string; advice: string }> = {
  tooLarge: {
    title: `That file is over ${MAX_BACKUP_MEGABYTES} MB`,
    advice: 'A Matwell backup is much smaller, so check that it is the right file.',
  },
  unreadable: {
    title: "We couldn't open that file",
    advice: "If it's stored online, download it to this phone and try again.",
  },
  empty: {
    title: 'That file is empty',
    advice: 'Download it again, or export a new backup.',
  },
  truncated: {
    title: 'That file is incomplete',
    advice: 'It was cut short or edited. Download it again, or export a new backup.',
  },
  utf16: {
    title: 'That backup was saved as UTF-16',
    advice: 'Choose the original file, or save this one again as UTF-8.',
  },
  otherFormat: {
    title: "That isn't a Matwell backup",
    advice: 'Choose the original file, whose name starts with matwell-backup.',
  },
  newerVersion: {
    title: 'That backup is from a newer Matwell',
    advice: 'Update the app, then try again.',
  },
  damaged: {
    title: 'That backup is damaged',
    advice: "Some of its records aren't valid. Use the unedited file, or export a new backup.",
  },
};
