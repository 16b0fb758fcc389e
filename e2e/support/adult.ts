import type { Page } from '@playwright/test';

import { button, heading, tap, text } from '@/e2e/support/controls';

export const PIN = '1234';

export type Student = { name: string; level?: number; isAssigned?: boolean };

export async function enterPin(page: Page, pin: string = PIN): Promise<void> {
  await tap(page, ...pin);
}

export async function setUpDevice(page: Page): Promise<void> {
  await page.goto('/');
  await enterPin(page);
  await enterPin(page);
  await text(page, 'Ask an adult to add students').waitFor();
}

export async function openAdultArea(page: Page, pin: string = PIN): Promise<void> {
  await tap(page, 'Adult');
  await enterPin(page, pin);
  await button(page, 'Add student').waitFor();
}

export async function leaveAdultArea(page: Page): Promise<void> {
  await tap(page, 'Leave the adult area');
}

export async function openStudentPage(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `${name} Level` }).click();
}

export async function addStudent(page: Page, { name, level = 1, isAssigned }: Student): Promise<void> {
  await tap(page, 'Add student');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tap(page, 'Add');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  if (level === 1 && !isAssigned) return;

  await openStudentPage(page, name);
  for (const choice of [`Level ${level}`, isAssigned ? 'Assigned pace' : 'Free pace']) {
    await tap(page, choice);
    await page.getByRole('button', { name: choice, exact: true, pressed: true }).waitFor();
  }
  await tap(page, 'Back');
}

export async function pickStudent(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `${name}, Level` }).click();
  await heading(page, name).waitFor();
}

/** From a fresh install to the first student's Home. */
export async function startClass(page: Page, ...students: Student[]): Promise<void> {
  await setUpDevice(page);
  await openAdultArea(page);
  for (const student of students) await addStudent(page, student);
  await leaveAdultArea(page);
  await pickStudent(page, students[0].name);
}

/** From a student's Home to another's. */
export async function switchTo(page: Page, name: string): Promise<void> {
  await tap(page, 'Switch student');
  await pickStudent(page, name);
}

/** From the Profile Picker to the adult's page for a student. */
export async function inspectStudent(page: Page, name: string): Promise<void> {
  await openAdultArea(page);
  await openStudentPage(page, name);
}

/** From the adult's page for a student to that student's Home. */
export async function handBackTo(page: Page, name: string): Promise<void> {
  await tap(page, 'Back');
  await leaveAdultArea(page);
  await pickStudent(page, name);
}

/** At the PIN pad, with all five tries left. */
export async function enterWrongPins(page: Page, count: number): Promise<void> {
  for (let tries = 1; tries <= count; tries++) {
    await enterPin(page, '9999');
    await page.getByText(tries < 5 ? new RegExp(`${5 - tries} tr(y|ies) left`) : 'locked for 5 minutes').waitFor();
  }
}
