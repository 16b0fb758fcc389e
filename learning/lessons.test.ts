import { faceText, lessonSteps } from '@/learning/lessons';
import { SKILLS } from '@/learning/memory';

const findSteps = (skill) => lessonSteps(skill).filter(({ task }) => task === 'find');

test.each(SKILLS)('every card of the %s lesson has words, and a picture unless it is a lone article', (skill) => {
  const faces = lessonSteps(skill).flatMap(({ cards }) => cards.flatMap(({ front, back }) => [front, back]));
  for (const face of faces) {
    expect(faceText(face)).toMatch(/^(I|[a-z]+( [a-z]+)?|[A-Z][a-z]+( [a-z]+)+\.)$/);
    expect([faceText(face), face.picture !== undefined]).toEqual([faceText(face), faceText(face) !== 'the']);
  }
});

test.each([
  ['noun', ['cat', 'birds']],
  ['verb', ['sing', 'The cow eats.']],
  ['article', ['the', 'an elephant']],
  ['pronoun', ['she', 'they']],
])('each find step of the %s lesson has one right card among others', (skill, answers) => {
  const steps = findSteps(skill);
  const rightCards = steps.map(({ cards }) =>
    cards.filter(({ isRight }) => isRight).map(({ front }) => faceText(front)),
  );
  expect(rightCards).toEqual(answers.map((answer) => [answer]));
  for (const { cards } of steps) expect(new Set(cards.map(({ front }) => faceText(front))).size).toBeGreaterThan(1);
});

test('the right card is not always in one place', () => {
  const places = SKILLS.flatMap(findSteps).map(({ cards }) => cards.findIndex(({ isRight }) => isRight));
  expect(new Set(places)).toEqual(new Set([0, 1, 2]));
});

test('a turned card shows the change, and a pronoun keeps the picture of its noun', () => {
  const [mouse] = lessonSteps('noun')[3].cards;
  expect([faceText(mouse.back), mouse.front.picture.isMany, mouse.back.picture.isMany]).toEqual(['mice', false, true]);
  const ball = lessonSteps('pronoun')[0].cards[2];
  expect([faceText(ball.back), ball.back.picture]).toEqual(['it', ball.front.picture]);
});
