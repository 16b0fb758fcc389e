import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useOpenCreate } from '@/hooks/use-open-create';

/** The way out of an empty list of sentences. */
export function OpenCreateButton(): ReactElement {
  const openCreate = useOpenCreate();
  return <Button label="Build a sentence" icon="create" tone="main" onPress={() => openCreate()} />;
}
