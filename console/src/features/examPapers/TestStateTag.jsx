import StatusTag from '../../components/StatusTag';
import { TEST_STATES } from './labels';

export default function TestStateTag({ state }) {
  return <StatusTag tone={TEST_STATES[state].tone}>{TEST_STATES[state].label}</StatusTag>;
}
