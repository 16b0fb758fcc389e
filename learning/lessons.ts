/** The four lessons of Level 1. Each card's words come from the grammar, written in its notation. */
import { readNotation } from '@/grammar/notation';
import { wordSentence, type Token } from '@/grammar/wording';
import type { Skill } from '@/learning/memory';
import { treePictures, type Illustration } from '@/learning/pictures';

/** A card is a subject, a verb or both: "Det:the N:dog | V:run". */
type Explore = { say: string; cards: [front: string, back?: string][] };
type Find = { say: string; right: string; wrong: string[] };

export type CardFace = { tokens: Token[]; ending: string; picture: Illustration | undefined };
export type LessonCard = { front: CardFace; back: CardFace; isRight: boolean };

/** In `explore` the child turns every card over. In `find` one card is right. */
export type LessonStep = { task: 'explore' | 'find'; say: string; cards: LessonCard[] };

const LESSONS: Record<Skill, (Explore | Find)[]> = {
  noun: [
    { say: 'A noun names a person, animal, place or thing. Tap!', cards: [['N:girl'], ['N:dog'], ['N:ball']] },
    { say: 'Find the noun. It names an animal.', right: 'N:cat', wrong: ['| V:sing', '| V:eat'] },
    {
      say: 'Tap to make more than one. Look for the s!',
      cards: [
        ['N:dog', 'N:dog+pl'],
        ['N:apple', 'N:apple+pl'],
        ['N:car', 'N:car+pl'],
      ],
    },
    {
      say: 'Some nouns change in a funny way. Tap and see!',
      cards: [
        ['N:mouse', 'N:mouse+pl'],
        ['N:child', 'N:child+pl'],
        ['N:foot', 'N:foot+pl'],
      ],
    },
    { say: 'Find the noun that means more than one.', right: 'N:bird+pl', wrong: ['N:frog', 'N:bird'] },
  ],
  verb: [
    { say: 'A verb tells what happens. Tap each one!', cards: [['| V:run'], ['| V:swim'], ['| V:sleep']] },
    { say: 'Find the verb. You can do it!', right: '| V:sing', wrong: ['N:banana', 'N:tiger'] },
    {
      say: 'With just one, the verb gets an s. Tap and see!',
      cards: [
        ['Det:the N:dog+pl | V:run', 'Det:the N:dog | V:run'],
        ['Det:the N:frog+pl | V:jump', 'Det:the N:frog | V:jump'],
      ],
    },
    {
      say: 'With many, the s on the verb goes away. Tap!',
      cards: [
        ['Det:the N:cat | V:sleep', 'Det:the N:cat+pl | V:sleep'],
        ['Det:the N:bird | V:sing', 'Det:the N:bird+pl | V:sing'],
      ],
    },
    { say: 'Find the verb with an s.', right: 'Det:the N:cow | V:eat', wrong: ['Det:the N:cow+pl | V:eat'] },
  ],
  article: [
    {
      say: 'Articles are little words. They come before a noun. Tap!',
      cards: [
        ['N:dog', 'Det:a N:dog'],
        ['N:sun', 'Det:the N:sun'],
        ['N:egg', 'Det:a N:egg'],
      ],
    },
    { say: 'Find the article. It is a little word.', right: 'Det:the', wrong: ['N:lion', '| V:eat'] },
    {
      say: 'Before a vowel sound, “a” becomes “an”. Tap and listen!',
      cards: [
        ['Det:a N:banana', 'Det:a N:apple'],
        ['Det:a N:bird', 'Det:a N:owl'],
        ['Det:a N:bee', 'Det:a N:ant'],
      ],
    },
    { say: 'Find the one with “an”.', right: 'Det:a N:elephant', wrong: ['Det:a N:monkey', 'Det:a N:pig'] },
    {
      say: '“A” is for just one. “The” works for many. Tap!',
      cards: [
        ['Det:a N:cat', 'Det:the N:cat+pl'],
        ['Det:a N:star', 'Det:the N:star+pl'],
      ],
    },
  ],
  pronoun: [
    {
      say: 'A pronoun stands in for a noun. Tap each one!',
      cards: [
        ['Det:the N:girl', 'Pron:she'],
        ['Det:the N:boy', 'Pron:he'],
        ['Det:the N:ball', 'Pron:it'],
      ],
    },
    { say: 'The queen sings. Find the pronoun for the queen.', right: 'Pron:she', wrong: ['Pron:it', 'Pron:he'] },
    {
      say: 'For many, we say “they”. Tap and see!',
      cards: [
        ['Det:the N:dog+pl | V:run', 'Pron:they | V:run'],
        ['Det:the N:girl+pl | V:sing', 'Pron:they | V:sing'],
      ],
    },
    { say: 'These pronouns are for you and me. Tap each one!', cards: [['Pron:I'], ['Pron:you'], ['Pron:we']] },
    { say: 'The cats sleep. Find the pronoun for the cats.', right: 'Pron:they', wrong: ['Pron:he', 'Pron:it'] },
  ],
};

function faceOf(card: string): CardFace {
  const [subject, verb] = card.split('|');
  const sentence = readNotation(`present (S (NP ${subject}) (VP ${verb ?? ''}))`);
  const { tokens } = wordSentence(sentence);
  const words = tokens.filter(({ reason }) => reason !== 'gap');
  const isSentence = subject !== '' && verb !== undefined;
  if (!isSentence && words[0].lemma !== 'I') words[0].text = words[0].text.toLowerCase();
  return { tokens: words, ending: isSentence ? '.' : '', picture: [...treePictures(sentence.tree).values()][0] };
}

function cardOf(front: string, back: string | undefined, isRight: boolean): LessonCard {
  const frontFace = faceOf(front);
  if (back === undefined) return { front: frontFace, back: frontFace, isRight };
  const backFace = faceOf(back);
  // A pronoun keeps the picture of the noun that it stands for.
  const picture = backFace.tokens[0].category === 'pronoun' ? frontFace.picture : backFace.picture;
  return { front: frontFace, back: { ...backFace, picture }, isRight };
}

export function lessonSteps(skill: Skill): LessonStep[] {
  return LESSONS[skill].map((step, index): LessonStep => {
    if ('cards' in step) {
      return { task: 'explore', say: step.say, cards: step.cards.map(([front, back]) => cardOf(front, back, true)) };
    }
    const cards = step.wrong.map((front) => cardOf(front, undefined, false));
    // The right card's place changes from step to step and from lesson to lesson.
    cards.splice((index + skill.length) % (cards.length + 1), 0, cardOf(step.right, undefined, true));
    return { task: 'find', say: step.say, cards };
  });
}

export function faceText({ tokens, ending }: CardFace): string {
  return tokens.map(({ text }) => text).join(' ') + ending;
}
