export default {
  too_many_announcements: ({ maxCount }) => `A test can have at most ${maxCount} announcements.`,
};
