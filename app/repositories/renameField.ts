/** Reads a record that an earlier release may have stored with another name for one field. */
export function renameField<Stored extends object>(stored: Stored, oldName: string, name: keyof Stored): Stored {
  const { [oldName]: value, ...rest } = stored as Record<string, unknown>;
  return oldName in stored ? ({ ...rest, [name]: value } as Stored) : stored;
}
