import { useEffect, useState } from 'react';

/** Values on their way to a screen that is opening, by the id in its route. Route parameters hold only strings. */
export type Handover<Value> = Map<string, Value>;

/** Takes the value under `id` for the life of the screen. Null if there is none, as after a restart. */
export function useHandedOverValue<Value>(handover: Handover<Value>, id: string): Value | null {
  const [value] = useState(() => handover.get(id) ?? null);
  useEffect(() => void handover.delete(id), [handover, id]);
  return value;
}
