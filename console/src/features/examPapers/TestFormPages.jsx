import { useParams } from 'react-router';

import QueryContent from '../../components/QueryContent';
import { usePresets, useTest } from './api';
import TestForm from './TestForm';

function TestFormWithPresets({ test }) {
  return (
    <QueryContent query={usePresets()}>
      {(presets) => <TestForm test={test} presets={presets} />}
    </QueryContent>
  );
}

export function NewTestPage() {
  return <TestFormWithPresets />;
}

export function EditTestPage() {
  const testQuery = useTest(useParams().testId);
  return <QueryContent query={testQuery}>{(test) => <TestFormWithPresets test={test} />}</QueryContent>;
}
