/** Reviews the grammar's content without the app: `npm run -s grammar -- words | generate | say`. */
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import * as v from 'valibot';

import { generateSentence } from '@/grammar/generator/generate';
import { ALL_WORDS } from '@/grammar/lexicon';
import { judge } from '@/grammar/rules/judge';
import { seededRandom } from '@/grammar/seeded-random';
import { taggedWords } from '@/grammar/tagging';
import { wordSentence } from '@/grammar/wording';
import { LevelSchema, TreeSentenceSchema } from '@/types/sentence-schemas';

const USAGE = 'Usage: npm run -s grammar -- words | generate [--level 1] [--count 10] [--seed 1] | say < trees.jsonl';

const print = (value: unknown): void => console.log(JSON.stringify(value));

function wholeNumber(option: string, text: string): number {
  return v.parse(v.pipe(v.string(), v.digits(`--${option} takes a whole number`), v.transform(Number)), text);
}

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      level: { type: 'string', default: '1' },
      count: { type: 'string', default: '10' },
      seed: { type: 'string', default: '1' },
    },
  });

  switch (positionals[0]) {
    case 'words':
      return print(ALL_WORDS);
    case 'generate': {
      const level = v.parse(LevelSchema, wholeNumber('level', values.level));
      const random = seededRandom(wholeNumber('seed', values.seed));
      for (let left = wholeNumber('count', values.count); left > 0; left--) {
        const sentence = generateSentence(level, random);
        print({ text: wordSentence(sentence).text, ...sentence, tokens: taggedWords(sentence) });
      }
      return;
    }
    case 'say':
      for await (const line of createInterface({ input: process.stdin })) {
        if (line.trim() === '') continue;
        const sentence = v.parse(TreeSentenceSchema, JSON.parse(line));
        print({ text: wordSentence(sentence).text, problems: judge(sentence).problems.map(({ message }) => message) });
      }
      return;
    default:
      throw new Error('Name a command.');
  }
}

run().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
