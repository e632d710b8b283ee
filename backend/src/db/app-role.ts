import { sql, type PostgresPool } from 'kysely';
import pg from 'pg';
import { StartError } from '../settings';
import { databaseOn, type Database } from './database';
import { PRIVILEGES } from './tables';
import { writeAsOwner } from './transactions';

/**
 * The restricted role that members' requests run under. Roles span a whole cluster, so each owner has its own: with
 * one shared role, the owner of one database could act inside another's.
 */
export const APP_ROLE = sql<string>`('lotkeeper_app_' || left(md5(session_user::text), 8))`;

const INSUFFICIENT_PRIVILEGE = '42501';

/**
 * Creates the restricted role where it is missing, and lets the owner take it on.
 *
 * Its name follows the owner's, so a dump that is to open under another owner or engine must be made with
 * `--no-owner --no-privileges`. `migrate` grants the privileges anew each time that it runs.
 */
export async function ensureAppRole(pool: PostgresPool): Promise<string> {
  const db = databaseOn(pool);
  const { role, owner } = await db
    .selectNoFrom([APP_ROLE.as('role'), sql<string>`session_user::text`.as('owner')])
    .executeTakeFirstOrThrow();
  try {
    // Another server may be doing the same from another database, where no lock of ours reaches.
    await sql`do $$ begin
      begin
        if to_regrole(${APP_ROLE}) is null then execute format('create role %I nologin', ${APP_ROLE}); end if;
      exception when duplicate_object or unique_violation then null;
      end;
      begin
        if not pg_has_role(${APP_ROLE}, 'usage') then execute format('grant %I to %I', ${APP_ROLE}, session_user); end if;
      exception when unique_violation then null;
      end;
    end $$`.execute(db);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE)) throw error;
    throw new StartError(
      `The database user may not create roles. As an administrator, run: CREATE ROLE ${role}; GRANT ${role} TO "${owner}";`,
    );
  }
  return role;
}

export function grantPrivileges(db: Database, role: string): Promise<void> {
  return writeAsOwner(db, async (owner) => {
    await sql`grant usage on schema public to ${sql.id(role)}`.execute(owner);
    await sql`revoke all on all tables in schema public from ${sql.id(role)}`.execute(owner);
    for (const [table, privileges] of Object.entries(PRIVILEGES)) {
      await sql`grant ${sql.raw(privileges)} on ${sql.id(table)} to ${sql.id(role)}`.execute(owner);
    }
  });
}
