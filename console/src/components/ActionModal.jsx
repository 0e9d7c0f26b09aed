import ConfirmModal from './ConfirmModal';
import { ErrorNotice } from './Notice';

/** An open `ConfirmModal` that shows the progress and the error of `mutation`. */
export default function ActionModal({ mutation, children, ...modalProps }) {
  return (
    <ConfirmModal opened isLoading={mutation.isPending} {...modalProps}>
      {children}
      <ErrorNotice error={mutation.error} />
    </ConfirmModal>
  );
}
