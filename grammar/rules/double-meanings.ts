/** Innocent words that an older child can join into something else. */
import { adjectivesOf, headOf, numberOf, pronounOf } from '@/grammar/phrases';
import { isAmong, isPerson, isSelf, targetsOf, type Deed } from '@/grammar/rules/deed';
import { clash, type Finding } from '@/grammar/rules/findings';
import type { TreeNode } from '@/grammar/tree';

const NOT_IN_BED = 'Pick a pet or a toy to sleep with.';
const NOT_IN_THE_BATH = 'Pick a toy for the bath.';

function refuse(nounPhrase: TreeNode | false | undefined, message: string): Finding | undefined {
  return nounPhrase ? clash(headOf(nounPhrase)!, message) : undefined;
}

function mayBeGrown(nounPhrase: TreeNode): boolean {
  return (isPerson(nounPhrase) || pronounOf(nounPhrase)?.lemma === 'they') && !isAmong(['BABY'], nounPhrase);
}

function partnerIn(deed: Deed): TreeNode | undefined {
  return mayBeGrown(deed.subject) ? targetsOf(deed, 'with').find(mayBeGrown) : undefined;
}

function isInBed({ phrases }: Deed): boolean {
  return phrases.some(({ target }) => isAmong(['bed'], target));
}

export function doubleMeaning(deed: Deed): Finding | undefined {
  const { subject, object } = deed;
  switch (deed.verb.lemma) {
    case 'play': {
      const self = targetsOf(deed, 'with').find((node) => isSelf(subject, node));
      return refuse(self, 'Pick a friend or a toy to play with.');
    }
    case 'sleep':
      // "I slept in a tent with Dad" says only where.
      return refuse((deed.phrases.at(0)?.preposition === 'with' || isInBed(deed)) && partnerIn(deed), NOT_IN_BED);
    case 'go':
    case 'get':
    case 'lie':
      return refuse(isInBed(deed) && partnerIn(deed), NOT_IN_BED);
    case 'bathe':
      return refuse(!object && partnerIn(deed), NOT_IN_THE_BATH);
    case 'take':
      return refuse(isAmong(['bath', 'shower'], object) && partnerIn(deed), NOT_IN_THE_BATH);
    case 'make': {
      const isLewd = isAmong(['love'], object) || (isAmong(['baby'], object) && partnerIn(deed));
      return refuse(isLewd && object, 'Pick something else to make.');
    }
    case 'have': {
      if (!object || !deed.isByPerson || !isAmong(['ball', 'nut', 'melon'], object)) return undefined;
      const isLewd = numberOf(object) === 'pl' && adjectivesOf(object).some(({ order }) => order === 'size');
      return refuse(isLewd && object, 'Pick something else to have.');
    }
    default:
      return undefined;
  }
}
