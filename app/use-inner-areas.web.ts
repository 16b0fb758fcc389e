import { useEffect, useState } from 'react';

import type { InnerAreas } from '@/app/inner-areas';

/** Half of the app's code is for what lies past the first screen, so a browser compiles it after showing that. */
export function useInnerAreas(): InnerAreas | undefined {
  const [outcome, setOutcome] = useState<{ areas?: InnerAreas; error?: unknown }>({});
  useEffect(() => {
    import('@/app/inner-areas').then(
      ({ innerAreas }) => setOutcome({ areas: innerAreas }),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  // The crash guard offers a way back, which mounts this again and so asks once more.
  if (outcome.error) throw outcome.error;
  return outcome.areas;
}
