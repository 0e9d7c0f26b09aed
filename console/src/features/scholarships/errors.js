export default {
  scholarship_full: 'Every seat has been awarded. Add seats to award another.',
  application_decided: 'Another reviewer has already decided this application.',
  scholarship_terms_frozen: 'Students have applied, so the exam and criteria can no longer change.',
  seats_below_awards: ({ awardedCount }) => `${awardedCount} seats are already awarded.`,
};
