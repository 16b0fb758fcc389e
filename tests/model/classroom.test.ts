/** Random days on a shared tablet. `MODEL_STEPS` sets how many steps, and `MODEL_SEED` which ones. */
import { chance, pick, pickWeighted } from '@/grammar/random';
import { seededRandom } from '@/grammar/seeded-random';
import { setUpPin } from '@/store/pin-actions';
import { finishLesson } from '@/store/practice-actions';
import { enter } from '@/store/turns';
import { shouldShow, shown, stored, type Model } from '@/tests/model/model';
import { ADULT_MOVES, STUDENT_MOVES, type Write } from '@/tests/model/moves';
import { PIN, turnOf } from '@/tests/support/classroom';
import { openTablet } from '@/tests/support/tablet';

const USUAL_STEPS = 1500;
const STEPS = Number(process.env.MODEL_STEPS ?? USUAL_STEPS);
const SEED = Number(process.env.MODEL_SEED ?? 1);

const MISHAPS = { none: 14, doubleTap: 1, handOver: 1, kill: 1, failure: 3 };
type Mishap = keyof typeof MISHAPS;

it(
  `loses nothing acknowledged and shows nothing to the wrong child in ${STEPS} steps from seed ${SEED}`,
  async () => {
    const random = seededRandom(SEED);
    const tablet = await openTablet({ seed: SEED });
    await tablet.do(setUpPin(PIN));
    let model: Model = { students: [], gallery: [] };
    /** The student whose turn it is, or nobody for the adult. */
    let holder: string | undefined;
    let opened = new Set();
    const seen: Record<string, number> = {};
    const recent: string[] = [];

    function note(event: string) {
      seen[event] = (seen[event] ?? 0) + 1;
      if (recent.push(event) > 12) recent.shift();
    }

    async function handOver(students = model.students) {
      const name = chance(random, 0.15) ? undefined : pick(random, students)?.name;
      holder = name;
      opened = new Set();
      if (name) await turnOf(tablet, name);
      else tablet.do(enter('adult'));
    }

    async function restart() {
      note('restart');
      await tablet.restart();
      await handOver();
    }

    async function perform(write: Write, subject: number, mishap: Mishap) {
      // Every write takes at least BEGIN, one statement and COMMIT, and a promotion takes nine.
      const skipped = Math.floor(random() * (chance(random, 0.6) ? 3 : 9));
      tablet.disk.wasStruck = false;
      if (mishap === 'kill' || mishap === 'failure') tablet.disk.plan(mishap === 'kill' ? 'kill' : 'fail', skipped);
      const taps = [write.tap()];
      const after: Model = JSON.parse(JSON.stringify(model));
      write.effect(after.students[subject], after);
      if (mishap === 'doubleTap') taps.push(write.tap());
      // Nobody is picked whom the write under way renames or deletes.
      const staying = model.students.filter(({ name }) => after.students.some((each) => each.name === name));
      if (mishap === 'handOver') taps.push(handOver(staying));
      await Promise.all(taps);
      tablet.disk.heal();

      if (!tablet.disk.wasStruck) {
        expect(tablet.notice).toBeUndefined();
        if (write.name === 'check' && after.students[subject].level > model.students[subject].level) note('promotion');
        model = after;
        if (mishap === 'doubleTap' || mishap === 'handOver') note(mishap);
        return;
      }
      note(mishap);
      if (mishap === 'kill') return restart();

      expect(tablet.notice?.retry).toBeDefined();
      expect(stored(tablet.disk)).toEqual(model);
      // A Level Up closes even unstored, which only a Retry or a restart squares with the database.
      const ways = write.name === 'dismiss' ? ['retry', 'restart'] : ['retry', 'restart', 'leave', 'carry on'];
      const way = pick(random, ways);
      note(`failure, then ${way}`);
      if (way === 'retry' || (write.isBehind && way !== 'restart')) model = after;
      if (way === 'retry') await tablet.retry();
      else if (way === 'restart') await restart();
      else if (way === 'leave') await handOver();
      else if (holder) await tablet.do(finishLesson('noun'));
      await tablet.settle();
      tablet.services.notices.clear();
    }

    await handOver();
    for (let step = 0; step < STEPS; step++) {
      try {
        tablet.time.now += Math.round((random() - 0.5) * 86_400_000);
        if (chance(random, 0.01)) await restart();
        else if (chance(random, holder ? 0.08 : 0.4)) await handOver();

        const student = holder ? model.students.find(({ name }) => name === holder)! : pick(random, model.students);
        const [move] = pickWeighted(random, holder ? STUDENT_MOVES : ADULT_MOVES, ([, weight]) => weight);
        const write = await move({ tablet, model, student, random, opened, step });
        tablet.services.notices.clear();
        if (write) {
          note(write.name);
          const mishap = pickWeighted(random, Object.keys(MISHAPS) as Mishap[], (each) => MISHAPS[each]);
          await perform(write, model.students.indexOf(student), mishap);
        }

        expect(stored(tablet.disk)).toEqual(model);
        expect(tablet.disk.rows('PRAGMA foreign_key_check')).toEqual([]);
        const screen = await shown(tablet);
        expect(screen).toEqual(shouldShow(model, holder, screen.open, opened));
      } catch (error) {
        (error as Error).message = `Step ${step}, after ${recent.join('; ')}\n${(error as Error).message}`;
        throw error;
      }
    }

    if (process.env.MODEL_STEPS) console.info(seen);
    if (STEPS < USUAL_STEPS) return;
    // A run that never reached these would prove little.
    const vital = ['promotion', 'save', 'share', 'hide', 'reset', 'delete student', 'kill', 'handOver', 'doubleTap'];
    expect(Object.keys(seen)).toEqual(expect.arrayContaining([...vital, 'failure, then retry', 'failure, then leave']));
  },
  120_000 + STEPS * 100,
);
