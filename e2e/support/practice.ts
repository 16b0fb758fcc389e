import type { Locator, Page } from '@playwright/test';

import { button, group, tap, text } from '@/e2e/support/controls';
import { faceText, lessonSteps } from '@/learning/lessons';
import type { Skill } from '@/learning/memory';

export const PRACTICES = [
  'Sort words',
  'Fix the tree',
  'Run or runs',
  'A or an',
  'Pick the pronoun',
  'Sentence or not',
];

const choices = (page: Page): Locator => group(page, 'Choices').getByRole('button');

/** From a lesson's first step to its last page. */
export async function playLesson(page: Page, skill: Skill): Promise<void> {
  for (const { cards } of lessonSteps(skill)) {
    for (const { front } of cards.filter(({ isRight }) => isRight)) await tap(group(page, 'Cards'), faceText(front));
    await tap(page, 'Next');
  }
}

/** Takes choices from the left until the question can be checked. */
export async function answerAnyhow(page: Page): Promise<void> {
  await button(page, 'Check').waitFor();
  const count = (await group(page, 'Sentence tree').count()) > 0 ? await choices(page).count() : 1;
  for (let index = 0; index < count; index++) await choices(page).nth(index).click();
}

/** From a practice's first question to its summary. Gives how many answers Twig called right. */
export async function playPractice(page: Page, length: number): Promise<number> {
  let right = 0;
  for (let step = 1; step <= length; step++) {
    await text(page, `${step} of ${length}`).waitFor();
    await answerAnyhow(page);
    await tap(page, 'Check');
    const verdict = await page
      .getByRole('status')
      .filter({ hasText: /^(Yes|Oops)!/ })
      .innerText();
    if (verdict.startsWith('Yes')) right++;
    await tap(page, 'Next');
  }
  return right;
}
