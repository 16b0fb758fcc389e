import articles from '@/assets/lexicon/articles/articles.json';
import pronouns from '@/assets/lexicon/pronouns/pronouns.json';
import atHomeNouns from '@/assets/lexicon/nouns/at-home.json';
import birdsAndBugsNouns from '@/assets/lexicon/nouns/birds-and-bugs.json';
import bodyNouns from '@/assets/lexicon/nouns/body.json';
import clothesNouns from '@/assets/lexicon/nouns/clothes.json';
import feelingsNouns from '@/assets/lexicon/nouns/feelings.json';
import foodNouns from '@/assets/lexicon/nouns/food.json';
import ideasNouns from '@/assets/lexicon/nouns/ideas.json';
import jobsNouns from '@/assets/lexicon/nouns/jobs.json';
import kitchenNouns from '@/assets/lexicon/nouns/kitchen.json';
import landAndWaterNouns from '@/assets/lexicon/nouns/land-and-water.json';
import lessonsNouns from '@/assets/lexicon/nouns/lessons.json';
import makeBelieveNouns from '@/assets/lexicon/nouns/make-believe.json';
import mealsNouns from '@/assets/lexicon/nouns/meals.json';
import musicAndArtNouns from '@/assets/lexicon/nouns/music-and-art.json';
import namesNouns from '@/assets/lexicon/nouns/names.json';
import natureNouns from '@/assets/lexicon/nouns/nature.json';
import outAndAboutNouns from '@/assets/lexicon/nouns/out-and-about.json';
import peopleNouns from '@/assets/lexicon/nouns/people.json';
import petsAndFarmNouns from '@/assets/lexicon/nouns/pets-and-farm.json';
import placesNouns from '@/assets/lexicon/nouns/places.json';
import playAndLearnNouns from '@/assets/lexicon/nouns/play-and-learn.json';
import seaAndPondNouns from '@/assets/lexicon/nouns/sea-and-pond.json';
import sportsNouns from '@/assets/lexicon/nouns/sports.json';
import thingsNouns from '@/assets/lexicon/nouns/things.json';
import timeNouns from '@/assets/lexicon/nouns/time.json';
import whoIsWhoNouns from '@/assets/lexicon/nouns/who-is-who.json';
import wildAnimalsNouns from '@/assets/lexicon/nouns/wild-animals.json';
import wordsNouns from '@/assets/lexicon/nouns/words.json';
import bodyVerbs from '@/assets/lexicon/verbs/body.json';
import everydayVerbs from '@/assets/lexicon/verbs/everyday.json';
import feelingsVerbs from '@/assets/lexicon/verbs/feelings.json';
import friendsVerbs from '@/assets/lexicon/verbs/friends.json';
import handsVerbs from '@/assets/lexicon/verbs/hands.json';
import homeVerbs from '@/assets/lexicon/verbs/home.json';
import makeVerbs from '@/assets/lexicon/verbs/make.json';
import moveVerbs from '@/assets/lexicon/verbs/move.json';
import natureVerbs from '@/assets/lexicon/verbs/nature.json';
import playVerbs from '@/assets/lexicon/verbs/play.json';
import soundsVerbs from '@/assets/lexicon/verbs/sounds.json';
import talkVerbs from '@/assets/lexicon/verbs/talk.json';
import thinkVerbs from '@/assets/lexicon/verbs/think.json';
import travelVerbs from '@/assets/lexicon/verbs/travel.json';
import characterAdjectives from '@/assets/lexicon/adjectives/character.json';
import colorsAdjectives from '@/assets/lexicon/adjectives/colors.json';
import feelingsAdjectives from '@/assets/lexicon/adjectives/feelings.json';
import kindsAdjectives from '@/assets/lexicon/adjectives/kinds.json';
import opinionsAdjectives from '@/assets/lexicon/adjectives/opinions.json';
import sizeAdjectives from '@/assets/lexicon/adjectives/size.json';
import tasteAdjectives from '@/assets/lexicon/adjectives/taste.json';
import timeAdjectives from '@/assets/lexicon/adjectives/time.json';
import touchAdjectives from '@/assets/lexicon/adjectives/touch.json';
import weatherAdjectives from '@/assets/lexicon/adjectives/weather.json';
import otherPrepositions from '@/assets/lexicon/prepositions/other.json';
import wherePrepositions from '@/assets/lexicon/prepositions/where.json';
import whichWayPrepositions from '@/assets/lexicon/prepositions/which-way.json';
import feelingsAdverbs from '@/assets/lexicon/adverbs/feelings.json';
import howAdverbs from '@/assets/lexicon/adverbs/how.json';
import whenAdverbs from '@/assets/lexicon/adverbs/when.json';
import whereAdverbs from '@/assets/lexicon/adverbs/where.json';
import type { Category } from '@/grammar/entries';

export type LexiconFile = { theme: string; picture: string; words: { lemma: string }[] };

/** Each category's theme files, in the order of the drawer. */
export const LEXICON_FILES: Record<Category, LexiconFile[]> = {
  article: [articles],
  pronoun: [pronouns],
  noun: [
    peopleNouns,
    namesNouns,
    petsAndFarmNouns,
    wildAnimalsNouns,
    birdsAndBugsNouns,
    seaAndPondNouns,
    makeBelieveNouns,
    jobsNouns,
    foodNouns,
    mealsNouns,
    playAndLearnNouns,
    sportsNouns,
    atHomeNouns,
    kitchenNouns,
    clothesNouns,
    bodyNouns,
    natureNouns,
    landAndWaterNouns,
    outAndAboutNouns,
    placesNouns,
    musicAndArtNouns,
    thingsNouns,
    lessonsNouns,
    wordsNouns,
    timeNouns,
    feelingsNouns,
    whoIsWhoNouns,
    ideasNouns,
  ],
  verb: [
    moveVerbs,
    playVerbs,
    soundsVerbs,
    bodyVerbs,
    homeVerbs,
    friendsVerbs,
    handsVerbs,
    everydayVerbs,
    feelingsVerbs,
    natureVerbs,
    talkVerbs,
    makeVerbs,
    thinkVerbs,
    travelVerbs,
  ],
  adjective: [
    sizeAdjectives,
    colorsAdjectives,
    feelingsAdjectives,
    characterAdjectives,
    touchAdjectives,
    opinionsAdjectives,
    tasteAdjectives,
    weatherAdjectives,
    timeAdjectives,
    kindsAdjectives,
  ],
  preposition: [wherePrepositions, whichWayPrepositions, otherPrepositions],
  adverb: [howAdverbs, feelingsAdverbs, whereAdverbs, whenAdverbs],
};
