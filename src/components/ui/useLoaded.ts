import { useEffect, useState } from 'react';

/** What `load` gives, read again whenever it changes. The last value stays on screen until the next arrives. */
export function useLoaded<Value>(load: () => Promise<Value>) {
  const [state, setState] = useState<{ value?: Value; failed?: boolean }>({});
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setState({ value }),
      () => wanted && setState({ failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [load, reloads]);

  return { ...state, reload: () => setReloads((count) => count + 1) };
}
