import StatusTag from '../../components/StatusTag';
import { STATUS_LABELS, STATUS_TONES } from './labels';

export default function ReviewStatusTag({ status }) {
  return <StatusTag tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</StatusTag>;
}
