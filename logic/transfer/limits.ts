export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const MAX_BACKUP_LIST_COUNT = 10_000;

/** The limit applies to a share link's payload after decompression. */
export const MAX_LINK_KILOBYTES = 256;
export const MAX_LINK_BYTE_COUNT = MAX_LINK_KILOBYTES * 1024;

// Far above what a ruleset allows. A value below them that the ruleset forbids imports as an error.
export const MAX_QUANTITY = 999;
export const MAX_OPTION_COUNT = 100;
export const MAX_IDENTIFIER_LENGTH = 200;
