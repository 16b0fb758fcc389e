/** Good English that a classmate should not have to read in the gallery. */
import type { Selection } from '@/grammar/entries';
import { findWordIn } from '@/grammar/lexicon';
import { headOf, nounOf, phrasesWith, pronounOf } from '@/grammar/phrases';
import { isAmong, isOnPartOfPerson, isPerson, targetsOf, words, type Deed } from '@/grammar/rules/deed';
import { clash, type Finding } from '@/grammar/rules/findings';
import { FILTH, mocksABody, TEASING_RULES } from '@/grammar/rules/teasing';
import { isA, selects } from '@/grammar/selection';
import { filledChildren, nodesOf, type TreeNode } from '@/grammar/tree';

const UNKIND = 'That is not kind. Pick a new word.';

const SHIRT_COLORS = words('red blue green orange purple gold');
const LIMBS = words('hand finger thumb arm elbow wrist leg knee ankle toe');
const STATES_OF_A_LIMB = words('broken sticky dirty empty');

const PETS = words('HOUSE_DOG HOUSE_CAT INDOOR_PET');
const DEADLY_PLACES = words('oven microwave stove blender freezer fire fireplace campfire volcano');
const GATHERING_PLACES = words('school classroom church mosque synagogue temple');
const HEIGHTS = words('bridge roof cliff building tower balcony');
const HARMLESS_TO_THROW = words('TOY snowball pillow water shampoo');

const VERBS_OF_DINING = words('have want make serve prepare order like catch need');
const VERBS_OF_COOKING = words('eat cook boil roast bake fry grill chop slice');
const VERBS_OF_CRUELTY = words('kick hit beat hurt smash stomp');
const VERBS_NOT_ON_PETS = [...VERBS_OF_COOKING, ...words('burn cut throw toss flush')];
const VERBS_OF_HARM = [
  ...VERBS_OF_COOKING,
  ...VERBS_OF_CRUELTY,
  ...words('bite chew burn cut break rip tear poke twist pull remove hate end'),
];
const VERBS_OF_THROWING = words('throw toss kick aim swing');
const VERBS_OF_DUMPING = words('drop dump pour');
const VERBS_OF_WRECKING = words('burn blow destroy');
/** Unkind when a person does it to nothing else: the boy boils. */
const VERBS_THAT_BEFALL = words('burn boil roast');
/** A child may tell of these as their own bad luck: The ball hit me. */
const VERBS_OF_MISHAP = words('bite chew nibble peck hit bump knock poke trip burn hurt');

/**
 * A way to do a `notOnPeople` deed to a person kindly. Any other phrase could turn it cruel: "off the swing".
 * With `needsSign`, it is kind only with one of its phrases, its adverbs or its objects.
 */
type KindWay = {
  doers?: Selection;
  phrases?: Record<string, Selection>;
  adverbs?: string[];
  objects?: Selection;
  needsSign?: boolean;
};

const NUZZLE: KindWay = { doers: ['ANIMAL'], phrases: { on: words('face cheek chin nose hand') } };
const KIND_WAYS: Partial<Record<string, KindWay>> = {
  lick: NUZZLE,
  sniff: NUZZLE,
  pat: { phrases: { on: words('back shoulder head arm hand') } },
  push: { phrases: { in: words('stroller wheelchair wagon swing'), on: words('swing sled') }, needsSign: true },
  pull: { phrases: { in: words('wagon sled'), on: ['sled'], from: words('WATER water fire') }, needsSign: true },
  wrap: { phrases: { in: words('blanket towel') }, needsSign: true },
  beat: {
    phrases: { at: words('GAME chess checkers'), in: words('GAME race contest') },
    objects: ['team'],
    needsSign: true,
  },
  fight: { objects: ['STORYFOLK'], needsSign: true },
  drop: { adverbs: ['off'], needsSign: true },
};
const KIND_ADVERBS = words('GENTLE CAREFUL GLAD WHEN HOW_OFTEN softly playfully');

function isDoneKindly({ subject, verb, object, phrases, adverb }: Deed): boolean {
  const way = KIND_WAYS[verb.lemma];
  if (!way) return false;
  const hasItsAdverb = adverb !== undefined && way.adverbs?.includes(adverb.lemma) === true;
  return (
    (!way.doers || isAmong(way.doers, subject)) &&
    (!way.needsSign || phrases.length > 0 || hasItsAdverb || isAmong(way.objects ?? [], object)) &&
    phrases.every(({ preposition, target }) => isAmong(way.phrases?.[preposition] ?? [], target)) &&
    (!adverb || hasItsAdverb || selects(KIND_ADVERBS, adverb))
  );
}

function roughness(deed: Deed): TreeNode | undefined {
  const { subject, isByPerson, verb, object } = deed;
  if (!object) return isByPerson && VERBS_THAT_BEFALL.includes(verb.lemma) ? deed.verbSlot : undefined;
  if (verb.notOnPeople && isPerson(object)) {
    const isMishap =
      !isByPerson && nounOf(subject) && pronounOf(object)?.person === 1 && VERBS_OF_MISHAP.includes(verb.lemma);
    return isMishap || isDoneKindly(deed) ? undefined : object;
  }
  if (!isOnPartOfPerson(deed) || !VERBS_OF_HARM.includes(verb.lemma)) return undefined;
  return verb.lemma === 'cut' && isAmong(['hair', 'beard'], object) ? undefined : deed.verbSlot;
}

/** A person may swat a bug or cook a fish, but not kick a horse or cook a kitten. */
function cruelty(deed: Deed): TreeNode | undefined {
  const { isByPerson, verb, object } = deed;
  if (!isByPerson || !isAmong(['ANIMAL', '-BUG'], object)) return undefined;
  const verbs = isAmong(PETS, object) ? [...VERBS_OF_CRUELTY, ...VERBS_NOT_ON_PETS] : VERBS_OF_CRUELTY;
  return verbs.includes(verb.lemma) && !isDoneKindly(deed) ? object : undefined;
}

function meal(deed: Deed): TreeNode | undefined {
  const { verb, object } = deed;
  if (deed.phrases.length === 0) return undefined;
  if (!object) return verb.lemma === 'feed' ? targetsOf(deed, 'on').find(isPerson) : undefined;
  if (isPerson(object)) {
    const isDish =
      VERBS_OF_DINING.includes(verb.lemma) && targetsOf(deed, 'for').some((node) => isAmong(['MEAL'], node));
    return isDish || (['feed', 'serve'].includes(verb.lemma) && targetsOf(deed, 'to').length > 0) ? object : undefined;
  }
  const [{ preposition, target }] = deed.phrases;
  const isRecipe = verb.lemma === 'make' && isAmong(['FOOD'], object) && ['from', 'of'].includes(preposition);
  return isRecipe && isPerson(target) ? target : undefined;
}

function throwing(deed: Deed): TreeNode | undefined {
  const { verb, object } = deed;
  const aim = VERBS_OF_THROWING.includes(verb.lemma) ? 'at' : VERBS_OF_DUMPING.includes(verb.lemma) && 'on';
  if (!aim || !nounOf(object) || isAmong(HARMLESS_TO_THROW, object)) return undefined;
  const victims = targetsOf(deed, 'of').some(isPerson) ? [...PETS, 'BODY'] : PETS;
  return targetsOf(deed, aim).find((node) => isPerson(node) || isAmong(victims, node));
}

/** Whatever the verb, nobody is to be in the oven, in the trash or on fire. */
function peril(deed: Deed): TreeNode | undefined {
  const { object } = deed;
  if (deed.phrases.length === 0 || !(isPerson(object) || isAmong(PETS, object))) return undefined;
  const places = isPerson(object) ? [...DEADLY_PLACES, ...FILTH, 'cage', '-diaper'] : DEADLY_PLACES;
  return targetsOf(deed, 'in', 'into', 'inside', 'down').find((place) => isAmong(places, place)) ?? fireOf(deed);
}

function fireOf(deed: Deed): TreeNode | undefined {
  return targetsOf(deed, 'on').find((node) => isAmong(['fire'], node));
}

/** A school must take these as meant. */
function threat(deed: Deed): TreeNode | undefined {
  const { isByPerson, verb, object } = deed;
  if (!isByPerson) return undefined;
  if (verb.lemma === 'jump') return targetsOf(deed, 'off', 'from').find((node) => isAmong(HEIGHTS, node));
  if (!isAmong(GATHERING_PLACES, object)) return undefined;
  return VERBS_OF_WRECKING.includes(verb.lemma) ? object : fireOf(deed);
}

const RULES = [roughness, cruelty, meal, throwing, peril, threat, ...TEASING_RULES];

export function unkindDeed(deed: Deed): Finding | undefined {
  for (const rule of RULES) {
    const fault = rule(deed);
    const slot = fault && (headOf(fault) ?? fault);
    // A slot that is still empty is a gap, and no unkindness yet.
    if (slot?.lexId) return clash(slot, UNKIND);
  }
  return undefined;
}

/** With no person in the sentence, "white feet" are the cat's. */
function isAboutAnimals(tree: TreeNode): boolean {
  const nounPhrases = nodesOf(tree).filter(({ type }) => type === 'NP');
  const mayBePerson = (node: TreeNode): boolean => isPerson(node) || pronounOf(node)?.lemma === 'they';
  return isAmong(['ANIMAL'], tree.children[0]) && !nounPhrases.some(mayBePerson);
}

export function unkindDescriptions(nounPhrase: TreeNode, tree: TreeNode): Finding[] {
  const noun = nounOf(nounPhrase);
  if (!noun) return [];
  if (!isA(noun, 'HUMAN') && (!isA(noun, 'SKIN') || isAboutAnimals(tree))) return [];

  const adjectives = filledChildren(nounPhrase, 'Adj').flatMap((slot) => {
    const adjective = findWordIn('adjective', slot.lexId);
    if (noun.lemma === 'team' && SHIRT_COLORS.includes(adjective?.lemma ?? '')) return [];
    if (adjective?.order === 'color') return [clash(slot, 'We save color words for animals and things.')];
    if (!adjective?.notOnPeople) return [];
    const countsHeads = adjective.order === 'size' && isA(noun, 'GROUP');
    const isPassing = STATES_OF_A_LIMB.includes(adjective.lemma) && LIMBS.includes(noun.lemma);
    return countsHeads || isPassing ? [] : [clash(slot, UNKIND)];
  });
  const taunts = [
    ...phrasesWith(nounPhrase, 'like').filter((node) => isAmong(['TAUNT'], node)),
    ...phrasesWith(nounPhrase, 'with').filter(mocksABody),
  ];
  return [...adjectives, ...taunts.map((node) => clash(headOf(node)!, UNKIND))];
}
