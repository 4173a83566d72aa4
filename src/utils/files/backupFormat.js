export const BACKUP_FORMAT = "map-explorer-backup";
export const BACKUP_VERSION = 1;
