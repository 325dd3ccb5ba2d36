import voiceCuesJson from './voiceCues.json';

export type VoiceCueId = keyof typeof voiceCuesJson;

/** The text of each bundled clip: the source of both its synthesis and its caption. */
export const voiceCueTexts: Record<VoiceCueId, string> = voiceCuesJson;
