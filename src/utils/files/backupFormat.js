export const BACKUP_FORMAT = "map-explorer-backup";
// Version 1 had no `versions`, and only the lists `measurements` and `favorites`.
export const BACKUP_VERSION = 2;
