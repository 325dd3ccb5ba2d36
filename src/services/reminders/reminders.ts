export interface Reminders {} // TO BE WRITTEN
