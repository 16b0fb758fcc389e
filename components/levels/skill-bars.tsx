import type { ReactElement } from 'react';

import { Meter } from '@/components/ui/meter';
import { masteryOf, SKILLS, type Memory } from '@/learning/memory';

export function SkillBars({ memory }: { memory: Memory }): ReactElement {
  return (
    <>
      {SKILLS.map((skill) => {
        const mastery = masteryOf(memory, skill);
        return <Meter key={skill} category={skill} fraction={mastery} figure={`${Math.round(mastery * 10)} of 10`} />;
      })}
    </>
  );
}
