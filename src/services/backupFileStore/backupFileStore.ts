export interface BackupFileStore {} // TO BE WRITTEN
