/** The bytes that stored records count for against an account's quota. */
export const sizeOfAll = (rows: readonly { json: string }[]) =>
  rows.reduce((sum, { json }) => sum + Buffer.byteLength(json), 0);
