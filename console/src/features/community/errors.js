export default {
  invalid_case_status: 'Another editor has already decided this report.',
  staff_not_suspendable: 'Staff cannot be suspended. Ask an admin to remove their roles.',
};
