export default {
  key_not_released: 'This test has not been evaluated yet.',
  grace_period_not_over: 'Answers are still arriving. Evaluation starts two minutes after the test ends.',
  open_challenges: ({ openChallengeCount }) =>
    `Resolve the open challenges before publishing. Still open: ${openChallengeCount}.`,
  payout_changed: 'A key correction has changed the payout. Check the new amount before you publish.',
  challenge_count_changed: 'The open challenges have changed. Read the new ones before you reject them all.',
  no_open_challenge: 'These challenges have already been resolved.',
  key_type_mismatch: 'That kind of key does not fit this question.',
  key_unchanged: 'The question already has this key.',
};
