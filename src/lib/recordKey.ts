/** Names a record among those of every kind, even kinds that only a newer release knows. */
export const recordKey = ({ kind, id }: { kind: string; id: string }) => `${kind}/${id}`;
