export default {
  refund_not_failed: 'This refund has already been retried.',
};
