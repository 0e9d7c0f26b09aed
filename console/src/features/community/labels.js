export const TARGET_LABELS = {
  post: 'Post',
  comment: 'Comment',
  question: 'Question',
  answer: 'Answer',
  message: 'Message',
  profile: 'Profile',
};

export const REASON_LABELS = {
  spam: 'Spam or advertising',
  harassment: 'Bullying or hate',
  inappropriate: 'Sexual or violent',
  cheating: 'Cheating or leak',
  misleading: 'False or fake',
  other: 'Something else',
};

export function getUserLabel(user) {
  return user.displayName ?? (user.isDeleted ? 'Deleted user' : 'Unnamed user');
}
