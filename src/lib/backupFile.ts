// Writes and reads the text of a backup file.

import { safeParse, type GenericIssue } from 'valibot';

import { USER_DATA_SCHEMA } from './backupSchema';
import { MAX_BACKUP_MEGABYTES } from './limits';
import { createFailure, createSuccess, type Result } from './result';
import type { UserData } from './userData';

export type BackupError = {
  code: 'tooLarge' | 'malformedJson' | 'unknownFormat' | 'newerVersion' | 'invalidData';
  /** User-facing text that names the cause. */
  message: string;
};

const FORMAT_NAME = 'evenbatch-backup';
const FORMAT_VERSION = 1;
const MAX_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

const UNKNOWN_FORMAT_ERROR: BackupError = {
  code: 'unknownFormat',
  message: 'That file is not an Evenbatch backup. Choose one made with Export backup.',
};

const ITEM_NAMES: Record<string, string> = {
  recipes: 'recipe',
  runs: 'run',
  historyEntries: 'history entry',
  ingredients: 'ingredient',
  mixes: 'mix',
  items: 'ingredient',
};

/** Converts the path `recipes.2.ingredients.0.name` to "recipe 3, ingredient 1, name". */
function describeIssueLocation(issue: GenericIssue): string {
  const keys = issue.path?.map((item) => item.key) ?? [];
  const parts = keys.flatMap((key, index) => {
    const nextKey = keys[index + 1];
    if (typeof key !== 'string') return [];
    return typeof nextKey === 'number' ? `${ITEM_NAMES[key]} ${nextKey + 1}` : key;
  });
  return parts.join(', ');
}

function parseJson(text: string): Result<unknown, BackupError> {
  try {
    // `trim` also removes a byte order mark.
    return createSuccess(JSON.parse(text.trim()));
  } catch {
    const isBackupPrefix =
      text.includes(FORMAT_NAME) || `{"format":"${FORMAT_NAME}`.startsWith(text);
    if (!isBackupPrefix) return createFailure(UNKNOWN_FORMAT_ERROR);
    return createFailure({
      code: 'malformedJson',
      message: 'That backup is cut short or damaged. Try another copy of it.',
    });
  }
}

/** Checked before the file is read, so that a large file is refused at once. */
export function getBackupSizeError(byteCount: number): BackupError | null {
  if (byteCount <= MAX_BYTE_COUNT) return null;
  return {
    code: 'tooLarge',
    message: `The file is over the ${MAX_BACKUP_MEGABYTES} MB limit for a backup.`,
  };
}

export function parseBackup(text: string): Result<UserData, BackupError> {
  const json = parseJson(text);
  if (!json.ok) return json;

  const { format, version } = (json.value ?? {}) as { format?: unknown; version?: unknown };
  if (format === FORMAT_NAME && typeof version === 'number' && version > FORMAT_VERSION) {
    return createFailure({
      code: 'newerVersion',
      message: 'That backup was made by a newer version. Update Evenbatch to restore it.',
    });
  }
  if (format !== FORMAT_NAME || version !== FORMAT_VERSION) {
    return createFailure(UNKNOWN_FORMAT_ERROR);
  }

  const result = safeParse(USER_DATA_SCHEMA, json.value, {
    abortEarly: true,
    message: 'is missing or unreadable',
  });
  if (result.success) return createSuccess(result.output);
  const [issue] = result.issues;
  return createFailure({
    code: 'invalidData',
    message: `The backup has a problem: ${describeIssueLocation(issue)} ${issue.message}.`,
  });
}

/** Fails where a restore of the resulting text would fail. */
export function serializeBackup(
  userData: UserData,
  exportedAt: string,
): Result<string, BackupError> {
  const text = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    ...userData,
  });
  const sizeError = getBackupSizeError(new TextEncoder().encode(text).length);
  if (sizeError) return createFailure(sizeError);
  const parsedBackup = parseBackup(text);
  return parsedBackup.ok ? createSuccess(text) : parsedBackup;
}
