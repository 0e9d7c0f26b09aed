import { Card, Stack } from '@mantine/core';
import { IoHourglassOutline } from 'react-icons/io5';
import { useOutletContext } from 'react-router';

import { useIsEditor } from '../../api/staffProfile';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import QueryContent from '../../components/QueryContent';
import { formatDateTime } from '../../utils/dates';
import { usePublishPreview } from './api';
import HoldSwitch from './HoldSwitch';
import ItemAnalysisCard from './ItemAnalysisCard';
import PublicationPanel from './PublicationPanel';

const EVALUATED_STATES = ['evaluated', 'published'];
const WAITING_STATES = ['scheduled', 'live', 'closed'];

function NoResultsCard({ test, state, children }) {
  const message = WAITING_STATES.includes(state)
    ? `Attempts are scored two minutes after the test ends on ${formatDateTime(test.endAt)} IST.`
    : 'Only a scheduled test that has ended has results.';
  return (
    <Card>
      <EmptyPlaceholder icon={IoHourglassOutline} title="No results yet" message={message}>
        {children}
      </EmptyPlaceholder>
    </Card>
  );
}

function EditorResults({ test }) {
  return (
    <QueryContent query={usePublishPreview(test.id)}>
      {(preview) =>
        EVALUATED_STATES.includes(preview.state) ? (
          <Stack>
            <PublicationPanel preview={preview} />
            <ItemAnalysisCard testId={test.id} />
          </Stack>
        ) : (
          <NoResultsCard test={test} state={preview.state}>
            {WAITING_STATES.includes(preview.state) && <HoldSwitch preview={preview} />}
          </NoResultsCard>
        )
      }
    </QueryContent>
  );
}

/** An expert sees only the item analysis. */
export default function ResultsTab() {
  const test = useOutletContext();
  if (useIsEditor()) return <EditorResults test={test} />;
  if (EVALUATED_STATES.includes(test.state)) return <ItemAnalysisCard testId={test.id} />;
  return <NoResultsCard test={test} state={test.state} />;
}
