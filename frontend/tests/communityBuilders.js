import { buildOtherUser } from './chatBuilders';

export function buildParagraphs(text) {
  return [{ type: 'paragraph', children: [{ type: 'text', text }] }];
}

function buildContribution(id, text) {
  return {
    id,
    text,
    body: buildParagraphs(text),
    excerpt: text,
    image: null,
    author: buildOtherUser(),
    createdAt: '2027-01-10T06:00:00Z',
    editedAt: null,
  };
}

export function buildPost({ text = 'Revise optics', ...overrides } = {}) {
  return {
    ...buildContribution('post-1', text),
    kind: 'post',
    exam: 'JEE',
    language: 'en',
    subject: 'Physics',
    linkUrl: null,
    likeCount: 4,
    commentCount: 0,
    isLiked: false,
    isSaved: false,
    ...overrides,
  };
}

export function buildForumQuestion({ title = 'Why is the sky blue?', ...overrides } = {}) {
  return {
    ...buildContribution('question-1', 'I tried refraction.'),
    title,
    richTitle: buildParagraphs(title),
    exam: 'JEE',
    subject: 'Physics',
    testId: null,
    testQuestionId: null,
    answerCount: 1,
    hasExpertAnswer: false,
    isSolved: false,
    upvotes: 0,
    isUpvoted: false,
    ...overrides,
  };
}

export function buildForumAnswer(overrides) {
  return {
    ...buildContribution('answer-1', 'Rayleigh scattering.'),
    questionId: 'question-1',
    isAccepted: false,
    credentials: null,
    upvotes: 2,
    isUpvoted: false,
    ...overrides,
  };
}
