export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}

export function getValueOrNull<Value>(result: Result<Value, unknown>): Value | null {
  return result.ok ? result.value : null;
}
