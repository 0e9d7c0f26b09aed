import ConfirmModal from '../../components/ConfirmModal';
import { ErrorNotice } from '../../components/Notice';

/** An open `ConfirmModal` that shows the progress and the error of `mutation`. */
export default function ActionModal({ mutation, children, ...modalProps }) {
  return (
    <ConfirmModal opened isLoading={mutation.isPending} {...modalProps}>
      {children}
      <ErrorNotice error={mutation.error} />
    </ConfirmModal>
  );
}
