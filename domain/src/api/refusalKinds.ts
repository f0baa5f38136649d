interface RefusalEntry {
  status: number;
  /** In English. `{{name}}` stands for one of the refusal's values. */
  message: string;
}

/** A rule forbids it. */
export function forbidden(message: string): RefusalEntry {
  return { status: 403, message };
}

/** Things have changed since the caller last looked. */
export function stale(message: string): RefusalEntry {
  return { status: 409, message };
}

/** The input is wrong. These are shown under the field that they concern. */
export function invalid(message: string): RefusalEntry {
  return { status: 422, message };
}
