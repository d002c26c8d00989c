// Released migrations embed these fragments, so they must never change.
export const ID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';
export const ASCII = 'CHARACTER SET ascii COLLATE ascii_bin';
export const BOARD_ID = `VARCHAR(40) ${ASCII}`;
/** Binary, because the default collation equates josé@ with jose@. Values are stored lower-cased. */
export const EMAIL = 'VARCHAR(254) COLLATE utf8mb4_bin';
export const TABLE_OPTIONS = 'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_520_ci';
