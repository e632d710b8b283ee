export interface MailTables {}

export const MAIL_PRIVILEGES = {};
