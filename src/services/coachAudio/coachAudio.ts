export interface CoachAudio {} // TO BE WRITTEN
