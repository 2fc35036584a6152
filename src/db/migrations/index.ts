import { CREATE_SCHEMA } from './001_createSchema';

/** The script at index N upgrades user_version N to N + 1. Append only: never edit a released script. */
export const MIGRATIONS: readonly string[] = [CREATE_SCHEMA];
